import { addIndex } from '../columns.js';

// Each charge first asks which of its payer's payments are on record.
export const up = (db) => addIndex(db, 'charges', 'paymentRef');
