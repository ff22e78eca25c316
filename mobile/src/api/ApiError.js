/**
 * Every failed call. It carries the server's problem (`status`, `code` and the
 * refusal's own data), or the code `offline` when no answer came.
 */
export class ApiError extends Error {
  constructor({ detail, ...problem }) {
    super(detail ?? problem.code);
    Object.assign(this, problem, { name: 'ApiError' });
  }

  static offline() {
    return new ApiError({ status: 0, code: 'offline' });
  }

  /** The server understood and said no, so nothing was changed. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500;
  }
}
