import { createContext, useContext, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createSession } from '../auth/session';
import { createI18n } from '../i18n';
import { createScopedStorage } from '../storage/scopedStorage';
import { createNetwork } from './network';
import { observeApi } from './observeApi';

const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
export const useApi = () => useServices().api;

function createServices({ api, storage, connectivity, PaymentView }) {
  const deviceStorage = createScopedStorage(storage, 'device');
  const i18n = createI18n(deviceStorage);
  const session = createSession(storage, deviceStorage);
  const network = createNetwork(connectivity);
  const { connect, ...resources } = api;
  connect({
    getTokens: () => session.get().tokens,
    setTokens: session.setTokens,
    getLanguage: () => i18n.language,
  });
  return {
    api: observeApi(resources, { session, network }),
    i18n,
    network,
    session,
    PaymentView,
  };
}

/** Builds what lives as long as the app from what the host hands in. */
export function ServicesProvider({ children, ...host }) {
  const [services] = useState(() => createServices(host));
  const { i18n, network } = services;
  const { api } = host;

  useEffect(() => network.watch(() => api.service.health()), [api, network]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ServicesContext>
  );
}
