import { useEffect, useState } from 'react';

const POLL_EVERY_MS = 700;
const COPIED_FOR_MS = 1200;

function usePanelData() {
  const [data, setData] = useState({ accounts: [], mails: [] });
  useEffect(() => {
    // While the server is away or the browser is offline, the last answer stays.
    const load = () =>
      fetch('/panel.json')
        .then(response => response.json())
        .then(setData, () => {});
    const timer = setInterval(() => document.hidden || load(), POLL_EVERY_MS);
    load();
    return () => clearInterval(timer);
  }, []);
  return data;
}

/** The sample accounts and the inbox. A narrow window keeps them behind a handle. */
export function Panel() {
  const { accounts, mails } = usePanelData();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <button
        className="handle"
        aria-label="Sample accounts and inbox"
        aria-expanded={isOpen}
        onClick={() => setOpen(!isOpen)}
      >
        {isOpen ? '›' : '‹'}
      </button>
      <aside className="panel">
        <header>
          <p className="eyebrow">Development preview</p>
          <h1>Try Otobanko as anyone</h1>
          <p>
            Click an account to copy its address, and paste it into the app. Its
            code lands in the inbox. Each browser tab is a phone of its own.
          </p>
        </header>
        <section>
          <h2>Sample accounts</h2>
          <div className="list">
            {accounts.map(({ label, email, hint }) => (
              <Copy key={email} className="account" text={email}>
                <strong>{label}</strong>
                <span className="address">{email}</span>
                <small>{hint}</small>
              </Copy>
            ))}
          </div>
        </section>
        <section>
          <h2>Inbox</h2>
          <div className="list" aria-live="polite">
            {mails.length === 0 && (
              <p className="empty">
                Every mail that the server sends shows up here.
              </p>
            )}
            {mails.map(mail => (
              <Mail key={mail.id} {...mail} />
            ))}
          </div>
        </section>
      </aside>
    </>
  );
}

function Mail({ to, subject, text, at, code }) {
  return (
    <article className="mail">
      <small>
        {new Date(at).toLocaleTimeString([], { timeStyle: 'short' })} · {to}
      </small>
      <details>
        <summary>{subject}</summary>
        <p>{text}</p>
      </details>
      {code && (
        <Copy className="code" text={code}>
          {code.slice(0, 4)} {code.slice(4)}
        </Copy>
      )}
    </article>
  );
}

function Copy({ text, className, children }) {
  const [isCopied, setCopied] = useState(false);

  async function copy() {
    await navigator.clipboard.writeText(text);
    setCopied(true);
    setTimeout(() => setCopied(false), COPIED_FOR_MS);
  }

  return (
    // The app's field keeps the focus, so the next key can be the paste.
    <button
      className={className}
      onMouseDown={event => event.preventDefault()}
      onClick={copy}
    >
      {children}
      <span className="copy">{isCopied ? 'Copied' : 'Copy'}</span>
    </button>
  );
}
