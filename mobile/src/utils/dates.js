const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const LOCALES = { tr: 'tr-TR', en: 'en-GB' };

const midnight = date => new Date(date).setHours(0, 0, 0, 0);
const elapsed = at => Date.now() - new Date(at);

/** Formats for ISO timestamps and epoch times, in the phone's time zone. */
export function createDateFormats(language, t) {
  const formatter = options => {
    const format = new Intl.DateTimeFormat(LOCALES[language], options);
    return at => format.format(new Date(at));
  };
  const time = formatter({ hour: '2-digit', minute: '2-digit' });
  const dayOfYear = formatter({ day: 'numeric', month: 'short' });
  const date = formatter({ day: 'numeric', month: 'short', year: 'numeric' });

  function day(at) {
    const now = new Date();
    const daysAgo = Math.round((midnight(now) - midnight(at)) / DAY);
    if (daysAgo === 0) return t('dates.today');
    if (daysAgo === 1) return t('dates.yesterday');
    const isThisYear = new Date(at).getFullYear() === now.getFullYear();
    return isThisYear ? dayOfYear(at) : date(at);
  }

  function age(at) {
    const span = elapsed(at);
    const whole = unit => ({ count: Math.max(1, Math.floor(span / unit)) });
    if (span < HOUR) return t('dates.minutes', whole(MINUTE));
    if (span < DAY) return t('dates.hours', whole(HOUR));
    return t('dates.days', whole(DAY));
  }

  return {
    date,
    age,
    dateTime: at => `${date(at)}, ${time(at)}`,
    recent: at => `${day(at)}, ${time(at)}`,
    ago: at =>
      elapsed(at) < MINUTE
        ? t('dates.justNow')
        : t('dates.ago', { age: age(at) }),
  };
}
