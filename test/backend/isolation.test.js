import './isolation/access.js';
import './isolation/bad-input.js';
import './isolation/text.js';
