import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './StateViews';

export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? (
      <Crashed onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function Crashed({ onRestart }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="car-wrench"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: onRestart }}
    />
  );
}
