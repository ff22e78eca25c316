import { useTranslation } from 'react-i18next';
import {
  DecisionButtons,
  QueryView,
  Screen,
  SecondTapShield,
  Text,
} from '../../components';
import { Findings } from './Findings';
import { HistoryCard } from './History';
import { MeanwhileDialog } from './MeanwhileDialog';
import { MemberCards } from './MemberCards';
import { ContactCard, SummaryCard } from './RecordCards';
import { TaskDialog } from './TaskDialog';
import { useBusinessCounts, useNextApplication } from './useBusinesses';
import { useReview } from './useReview';

const VERDICTS = ['approve', 'reject'];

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
      offlineNote={t('account.offline')}
      onRefresh={query.refetch}
      footer={
        business?.actions.length > 0 && (
          <>
            <DecisionButtons
              actions={business.actions}
              labelOf={action => t(`admin.tasks.${action}.label`)}
              onChoose={review.open}
            />
            <SecondTapShield />
          </>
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
