// The receipts that local Billing writes, and the dev server's check of them. They are unsigned, as no store's are.
const RECEIPT = /^local\/([\w-]{1,64})\/(\d{1,15})$/;

const writeReceipt = ({ id, expiresAt }) => `local/${id}/${Date.parse(expiresAt)}`;

const LOCAL_RECEIPTS = {
  async verify(receipt) {
    const [, id, end] = RECEIPT.exec(receipt) ?? [];
    return id ? { id, expiresAt: new Date(Number(end)).toISOString() } : null;
  },
};

module.exports = { writeReceipt, LOCAL_RECEIPTS };
