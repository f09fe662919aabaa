type AddressError = 'required' | 'hasSpace' | 'invalid' | 'insecure' | 'hasPath';
type UploadKeyError = 'required' | 'invalidCharacter' | 'invalidLength';

type Parsed<ErrorCode> =
  { value: string; error?: undefined } | { value?: undefined; error: ErrorCode };

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** URL accepts hosts such as "a,com", and Expo's URL does not convert non-ASCII hosts to Punycode. */
const HOSTNAME_PATTERN = /^[a-z\d-]+(\.[a-z\d-]+)*$|^\[[a-f\d:]+\]$/;

const MIN_KEY_LENGTH = 16;
const MAX_KEY_LENGTH = 256;

/** Messaging apps put zero-width and direction marks around copied text. */
function trimPastedText(text: string): string {
  return text.replace(/\p{Cf}/gu, '').trim();
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Returns the origin that `text` names. With no scheme it is HTTPS, or HTTP for localhost. */
export function parseServerAddress(text: string): Parsed<AddressError> {
  const address = trimPastedText(text);
  if (address === '') return { error: 'required' };
  if (/\s/.test(address)) return { error: 'hasSpace' };

  const hasScheme = /^https?:|:\/\//i.test(address);
  const url = parseUrl(hasScheme ? address : `https://${address}`);
  if (!url) return { error: 'invalid' };

  const { protocol, username, host, hostname, pathname, search, hash } = url;
  const isLocal = LOCAL_HOSTNAMES.includes(hostname);
  // A scheme without its colon, as in "https//example.com", parses as the host.
  const hasValidHost = HOSTNAME_PATTERN.test(hostname) && !/^https?$/.test(hostname);
  if (!hasValidHost || username !== '') return { error: 'invalid' };
  if (protocol !== 'https:' && !(isLocal && protocol === 'http:')) return { error: 'insecure' };
  if (/[^/]/.test(pathname + search + hash)) return { error: 'hasPath' };
  return { value: `${isLocal && !hasScheme ? 'http:' : protocol}//${host}` };
}

/** Applies the server's rule for `UPLOAD_KEY`, which also keeps the key valid in a header. */
export function parseUploadKey(text: string): Parsed<UploadKeyError> {
  const key = trimPastedText(text);
  if (key === '') return { error: 'required' };
  if (/[^!-~]/.test(key)) return { error: 'invalidCharacter' };
  if (key.length < MIN_KEY_LENGTH || key.length > MAX_KEY_LENGTH) return { error: 'invalidLength' };
  return { value: key };
}
