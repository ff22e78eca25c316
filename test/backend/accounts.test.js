import './accounts/sign-in.js';
import './accounts/sessions.js';
import './accounts/sub-users.js';
import './accounts/addresses.js';
import './accounts/deletion.js';
