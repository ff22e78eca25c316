import './faults/outages.js';
import './faults/races.js';
