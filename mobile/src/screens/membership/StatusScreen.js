import { useTranslation } from 'react-i18next';
import {
  AccountRows,
  Button,
  Card,
  CENTRE_ICON,
  DarkCard,
  IconRow,
  Pill,
  QueryView,
  Row,
  Screen,
  Text,
  Timeline,
} from '../../components';
import { useDates, useProfile } from '../../hooks';
import { HISTORY_TONES } from '../../utils/applications';
import { Answers } from './Answers';
import { FORM_STEPS } from './steps';
import { useApplication, useEnterAsMember } from './useApplication';

const ALL_FIELDS = FORM_STEPS.flatMap(step => step.fields);

const STAGE_ICONS = {
  review: 'clipboard-check-outline',
  centres: CENTRE_ICON,
  order: 'magnify',
};
const STAGES_AHEAD = {
  pending: ['review', 'centres', 'order'],
  approved: ['centres', 'order'],
};

export function StatusScreen({ navigation }) {
  const { t } = useTranslation();
  const { business } = useProfile();
  const query = useApplication();
  const { name, status } = query.data ?? business;
  const withdrawal = {
    label: t('membership.withdraw.label'),
    title: t('membership.withdraw.title'),
    message: t('membership.withdraw.message'),
  };

  return (
    <Screen
      eyebrow={t('membership.status.eyebrow')}
      title={name}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <MainAction
            status={status}
            onEdit={() => navigation.navigate('EditApplication')}
          />
        )
      }
    >
      <QueryView query={query}>
        {application => <Standing application={application} />}
      </QueryView>
      <AccountRows deletion={status === 'approved' ? undefined : withdrawal} />
    </Screen>
  );
}

function MainAction({ status, onEdit }) {
  const { t } = useTranslation();
  const enter = useEnterAsMember();
  return (
    <Button
      variant={status === 'pending' ? 'secondary' : 'primary'}
      label={t(`membership.status.${status}.action`)}
      loading={enter.isPending}
      onPress={status === 'approved' ? enter.run : onEdit}
    />
  );
}

function Standing({ application }) {
  const { t } = useTranslation();
  const { status, email, history } = application;
  return (
    <>
      {status === 'rejected' ? (
        <Rejection
          reason={application.rejectReason}
          toCorrect={application.rejectFields}
        />
      ) : (
        <Outlook status={status} email={email} />
      )}
      <History history={history} />
      <Card title={t('membership.status.application')}>
        <Answers application={application} names={ALL_FIELDS} />
      </Card>
    </>
  );
}

function Outlook({ status, email }) {
  const { t } = useTranslation();
  return (
    <>
      <DarkCard
        eyebrow={t(`membership.status.${status}.eyebrow`)}
        title={t(`membership.status.${status}.title`)}
        message={t(`membership.status.${status}.message`, { email })}
      />
      <Card title={t('membership.status.next')}>
        {STAGES_AHEAD[status].map(stage => (
          <IconRow
            key={stage}
            icon={STAGE_ICONS[stage]}
            title={t(`membership.stages.${stage}.title`)}
            subtitle={t(`membership.stages.${stage}.subtitle`)}
          />
        ))}
      </Card>
    </>
  );
}

function Rejection({ reason, toCorrect }) {
  const { t } = useTranslation();
  const count = toCorrect.length;
  return (
    <>
      <DarkCard
        eyebrow={t('membership.status.rejected.eyebrow')}
        title={
          count > 0
            ? t('membership.status.rejected.correct', { count })
            : t('membership.status.rejected.title')
        }
      />
      <Card title={t('fields.reason')}>
        <Text selectable>{reason}</Text>
        {count > 0 && (
          <Row wrap gap="xs">
            {toCorrect.map(name => (
              <Pill
                key={name}
                tone="bad"
                icon="pencil-outline"
                label={t(`fields.${name}`)}
              />
            ))}
          </Row>
        )}
      </Card>
    </>
  );
}

function History({ history }) {
  const { t } = useTranslation();
  const dates = useDates();
  const entries = history.map(({ id, kind, at, reason }, index) => ({
    key: id,
    title: t(`labels.history.${kind}`),
    // A rejection that still stands has a card of its own.
    body: kind === 'rejected' && index === history.length - 1 ? null : reason,
    caption: dates.dateTime(at),
    tone: HISTORY_TONES[kind],
  }));
  return (
    <Card title={t('membership.status.history')}>
      <Timeline entries={entries} />
    </Card>
  );
}
