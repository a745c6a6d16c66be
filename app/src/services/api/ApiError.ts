/** A request that failed. `message` is fit to show. */
export class ApiError extends Error {
  constructor(
    /** The HTTP status, or 0 where no reply came. */
    readonly status: number,
    readonly code: string,
    message: string,
    /** The dotted path of the input at fault. */
    readonly field?: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** The message as it reads beside its field, which it then need not name. */
  get fieldMessage(): string {
    const prefix = `${this.field}: `;
    return this.message.startsWith(prefix) ? this.message.slice(prefix.length) : this.message;
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function messageOf(error: unknown): string {
  return error instanceof Error && error.message ? error.message : 'Something went wrong. Try again.';
}
