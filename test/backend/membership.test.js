import './membership/applications.js';
import './membership/decisions.js';
import './membership/members.js';
import './membership/flags.js';
import './membership/review.js';
import './membership/links.js';
