/** A phone's lists draw their next rows from a timer as they are. */
export function keepListsDrawing(): void {}
