import { createRoot } from 'react-dom/client';
import App from '../../../mobile/App';
import { createApi } from '../../../mobile/src/api';
import { Panel } from './Panel';
import { browserConnectivity, PaymentFrame, tabStorage } from './stand-ins';

createRoot(document.getElementById('phone')).render(
  <App
    api={createApi({ baseUrl: '/api' })}
    storage={tabStorage}
    connectivity={browserConnectivity}
    PaymentView={PaymentFrame}
  />,
);

if (!new URLSearchParams(location.search).has('bare')) {
  createRoot(document.getElementById('panel')).render(<Panel />);
}
