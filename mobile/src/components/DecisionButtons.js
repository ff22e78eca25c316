import { useOffline } from '../hooks';
import { Button } from './Button';
import { Row } from './Layout';

const AGAINST = { variant: 'danger', grow: 1 };
const IN_FAVOUR = { variant: 'primary', grow: 2 };

/** In the order of the row, where the favourable one is nearest the thumb. */
const LOOKS = Object.entries({
  reject: AGAINST,
  revoke: AGAINST,
  suspend: AGAINST,
  release: AGAINST,
  approve: IN_FAVOUR,
  reopen: IN_FAVOUR,
  reactivate: IN_FAVOUR,
});

/** The `actions` that are open on a membership or a link. */
export function DecisionButtons({ actions, labelOf, onChoose }) {
  const isOffline = useOffline();
  const buttons = LOOKS.filter(([action]) => actions.includes(action));
  return (
    <Row wrap>
      {buttons.map(([action, look]) => (
        <Button
          key={action}
          {...look}
          label={labelOf(action)}
          disabled={isOffline}
          onPress={() => onChoose(action)}
        />
      ))}
    </Row>
  );
}
