import { APPLICATION_FIELDS } from '@otobanko/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Chip,
  Dialog,
  FactTiles,
  Field,
  ReasonDialog,
  Row,
} from '../../components';
import { spacing } from '../../theme';
import { activeUsersOf } from './records';
import { useDecision } from './useReview';

/** The usual reasons to reject, each with the fields that it asks to correct. */
const REJECTIONS = {
  taxDetails: ['taxId', 'taxOffice'],
  name: ['name'],
  unreachable: ['phone'],
  address: ['address'],
  notTrade: [],
};

export function RejectDialog({ review }) {
  const { t } = useTranslation();
  const [decide, dialog] = useDecision(review);
  const [fields, setFields] = useState([]);
  const presets = Object.entries(REJECTIONS).map(([name, toCorrect]) => ({
    label: t(`admin.rejections.${name}.label`),
    value: t(`admin.rejections.${name}.reason`),
    toCorrect,
  }));
  const toggle = name =>
    setFields(
      fields.includes(name)
        ? fields.filter(field => field !== name)
        : [...fields, name],
    );

  return (
    <ReasonDialog
      {...dialog}
      destructive
      presets={presets}
      onPreset={preset => setFields(preset.toCorrect)}
      onConfirm={reason => decide({ reason, fields })}
    >
      <Field label={t('admin.tasks.reject.fields')}>
        <Row
          wrap
          gap={null}
          role="group"
          aria-label={t('admin.tasks.reject.fields')}
          style={styles.chips}
        >
          {APPLICATION_FIELDS.map(name => (
            <Chip
              key={name}
              role="checkbox"
              label={t(`fields.${name}`)}
              selected={fields.includes(name)}
              onPress={() => toggle(name)}
            />
          ))}
        </Row>
      </Field>
    </ReasonDialog>
  );
}

export function SuspendDialog({ review }) {
  const { t } = useTranslation();
  const { business } = review;
  return (
    <ShutOutDialog review={review}>
      <FactTiles
        large
        facts={[
          {
            label: t('admin.tasks.suspend.users'),
            value: activeUsersOf(business).length,
          },
          { label: t('admin.member.openOrders'), value: business.openOrders },
        ]}
      />
    </ShutOutDialog>
  );
}

export function ReleaseDialog({ review }) {
  return <ShutOutDialog review={review} optional />;
}

function ShutOutDialog({ review, ...props }) {
  const { t } = useTranslation();
  const [decide, dialog] = useDecision(review);
  return (
    <ReasonDialog
      {...dialog}
      destructive
      hint={t('admin.reasonHint')}
      onConfirm={reason => decide({ reason })}
      {...props}
    />
  );
}

/** Reopening and reactivating need nothing but a yes. */
export function RestoreDialog({ review }) {
  const [decide, dialog] = useDecision(review);
  return <Dialog {...dialog} onConfirm={decide} />;
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
});
