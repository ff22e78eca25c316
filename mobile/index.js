import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createApi } from './src/api';
import { API_URL } from './src/config/env';
import { createConnectivity } from './src/device/connectivity';
import { PaymentView } from './src/device/PaymentView';
import { storage } from './src/device/storage';

const api = createApi({ baseUrl: API_URL });
const connectivity = createConnectivity({ baseUrl: API_URL });

function Otobanko() {
  return (
    <App
      api={api}
      storage={storage}
      connectivity={connectivity}
      PaymentView={PaymentView}
    />
  );
}

AppRegistry.registerComponent(name, () => Otobanko);
