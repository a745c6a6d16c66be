/** A phone's system presses every kind of control from a keyboard by itself. */
export function pressOnSpace(_onPress: () => void): object {
  return {};
}
