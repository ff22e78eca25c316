import { useTranslation } from 'react-i18next';
import { Button, QueryView, Row, Screen, Text } from '../../components';
import { Findings } from './Findings';
import { HistoryCard } from './History';
import { MeanwhileDialog } from './MeanwhileDialog';
import { MemberCards } from './MemberCards';
import { ContactCard, SummaryCard } from './RecordCards';
import { TaskDialog } from './TaskDialog';
import { useBusinessCounts, useNextApplication } from './useBusinesses';
import { useReview } from './useReview';

const VERDICTS = ['approve', 'reject'];
const AGAINST = { variant: 'danger', grow: 1 };
const IN_FAVOUR = { variant: 'primary', grow: 2 };

/** In the order of the footer, where the favourable one is nearest the thumb. */
const DECISION_BUTTONS = Object.entries({
  reject: AGAINST,
  suspend: AGAINST,
  release: AGAINST,
  approve: IN_FAVOUR,
  reopen: IN_FAVOUR,
  reactivate: IN_FAVOUR,
});

/** With a `place` in the queue, a verdict leads straight on to the next application. */
export function ReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { businessId, place } = route.params;
  const findNext = useNextApplication();

  async function moveOn(decided) {
    // The verdict stands even if this fails, and the queue then says what is wrong.
    const next = place && (await findNext(decided, place).catch(() => null));
    if (!navigation.isFocused()) return;
    if (next) navigation.replace('Review', next);
    else navigation.goBack();
  }

  const review = useReview(
    businessId,
    (task, changed) => place && VERDICTS.includes(task) && moveOn(changed),
  );
  const { query, business } = review;

  return (
    <Screen
      back
      title={t('admin.review.title')}
      subtitle={place && <WaitingCount />}
      onRefresh={query.refetch}
      footer={
        business?.actions.length > 0 && (
          <Decisions actions={business.actions} onChoose={review.open} />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <>
            <SummaryCard business={business} />
            <Findings
              business={business}
              onOpen={id => navigation.push('Review', { businessId: id })}
            />
            <ContactCard business={business} onTask={review.open} />
            <MemberCards business={business} onTask={review.open} />
            <HistoryCard business={business} onTask={review.open} />
          </>
        )}
      </QueryView>
      {review.task && <TaskDialog review={review} />}
      {review.meanwhile && (
        <MeanwhileDialog review={review} onMoveOn={moveOn} />
      )}
    </Screen>
  );
}

function WaitingCount() {
  const { t } = useTranslation();
  const counts = useBusinessCounts();
  return (
    counts && (
      <Text variant="small" centred>
        {t('admin.queue.title', { count: counts.pending })}
      </Text>
    )
  );
}

function Decisions({ actions, onChoose }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {DECISION_BUTTONS.filter(([action]) => actions.includes(action)).map(
        ([action, look]) => (
          <Button
            key={action}
            {...look}
            label={t(`admin.tasks.${action}.label`)}
            onPress={() => onChoose(action)}
          />
        ),
      )}
    </Row>
  );
}
