import { useTranslation } from 'react-i18next';
import { Card, Timeline } from '../../components';
import { useDates } from '../../hooks';
import { formatField, HISTORY_TONES } from '../../utils/applications';
import { dotted } from '../../utils/text';

export function HistoryCard({ business, onTask }) {
  const { t } = useTranslation();
  return (
    <Card
      title={t('admin.history.title')}
      action={{ label: t('admin.note.add'), onPress: () => onTask('note') }}
    >
      <History history={business.history} notes={business.notes} />
    </Card>
  );
}

/** Who did what and when, with the private notes in their places. */
export function History({ history, notes = [] }) {
  const { t } = useTranslation();
  const dates = useDates();

  // A deleted account has a role, but no name any more.
  const signed = ({ by, at }) =>
    dotted(by.name ?? t(`labels.role.${by.role}`), dates.recent(at));

  const entries = [
    ...history.map(entry => ({
      key: entry.id,
      at: entry.at,
      title: t(`labels.history.${entry.kind}`),
      body: detailsOf(t, entry),
      caption: signed(entry),
      tone: HISTORY_TONES[entry.kind],
    })),
    ...notes.map(note => ({
      key: note.id,
      at: note.at,
      icon: 'lock-outline',
      title: t('admin.note.title'),
      body: note.text,
      caption: signed(note),
      tone: 'neutral',
    })),
  ];
  entries.sort((a, b) => new Date(a.at) - new Date(b.at));
  return <Timeline entries={entries} />;
}

function detailsOf(t, { reason, fields, changes }) {
  const toCorrect = fields?.map(field => t(`fields.${field}`)).join(', ');
  return [
    reason,
    toCorrect && `${t('admin.tasks.reject.fields')}: ${toCorrect}`,
    ...changes.map(
      ({ field, from, to }) =>
        `${t(`fields.${field}`)}: ${formatField(t, field, from)} → ${formatField(t, field, to)}`,
    ),
  ]
    .filter(Boolean)
    .join('\n');
}
