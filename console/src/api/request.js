import { MESSAGES } from '@freight/domain/messages/index';
import axios from 'axios';
import { getLanguage, Problem } from '../language';
import { texts } from './texts';

const TIMEOUT_MS = 15_000;

/** The server's own words, and for the other language what the console knows of its code. */
function refusalOf({ code, message, fields }, status, language) {
  const text = { en: message, es: message, ...MESSAGES[code], [language]: message };
  return new Problem(text, { status, code, fields });
}

/** Calls the API and returns the body. Every failure is a Problem; only a refusal has a `status`. */
export async function request({ headers, ...options }) {
  const language = getLanguage();
  try {
    const response = await axios({
      timeout: TIMEOUT_MS,
      headers: { 'Accept-Language': language, ...headers },
      ...options,
    });
    return response.data;
  } catch ({ response }) {
    const body = await readRefusal(response?.data);
    throw body?.code ? refusalOf(body, response.status, language) : new Problem(texts.noAnswer);
  }
}

// A request for a picture gets its refusal as a blob too.
const readRefusal = (data) =>
  data instanceof Blob ? new Response(data).json().catch(() => null) : data;
