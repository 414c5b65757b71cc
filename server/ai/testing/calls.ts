import { CAFE_POST } from './model';

/** A call to POST /organize as the app makes it. */
export const organizeCall = (headers: Record<string, string> = {}, body: unknown = CAFE_POST): RequestInit => ({
  method: 'POST',
  headers: { 'Content-Type': 'application/json', 'X-Install-Id': 'install-1', ...headers },
  body: typeof body === 'string' ? body : JSON.stringify(body),
});
