import axios from 'axios';

const TIMEOUT_MS = 15_000;
const NO_ANSWER = 'The server did not answer. Check your connection and try again.';

/** A failed call. `status` is set only when the answer was the server's own refusal. */
export class ApiError extends Error {
  constructor({ message, status, code, fields }) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

/** Calls the API and returns the body. Every failure is an ApiError fit to show. */
export async function request({ headers, ...options }) {
  try {
    const response = await axios({
      timeout: TIMEOUT_MS,
      headers: { 'Accept-Language': 'en', ...headers },
      ...options,
    });
    return response.data;
  } catch ({ response }) {
    const body = await readRefusal(response?.data);
    throw new ApiError(body?.code ? { ...body, status: response.status } : { message: NO_ANSWER });
  }
}

// A request for a picture gets its refusal as a blob too.
const readRefusal = (data) =>
  data instanceof Blob ? new Response(data).json().catch(() => null) : data;
