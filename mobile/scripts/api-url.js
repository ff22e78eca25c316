const DEVELOPMENT_SERVER = 'http://localhost:3000';

/** The server's address for this build, without a closing slash. */
function readApiUrl({ isRelease }) {
  const setting = process.env.API_URL;
  if (!setting && !isRelease) return DEVELOPMENT_SERVER;

  const url = URL.parse(setting ?? '');
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  // A password, query or fragment would end up inside every request's path.
  const isPlain = url?.href === `${url?.origin}${url?.pathname}`;
  if (isPlain && protocols.includes(url.protocol)) {
    return url.href.replace(/\/+$/, '');
  }
  throw new Error(
    `API_URL must be the server's ${isRelease ? 'https ' : ''}address and nothing else, such as https://api.example.com.`,
  );
}

module.exports = { readApiUrl };
