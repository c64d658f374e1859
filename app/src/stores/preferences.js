// The seller's settings on this phone, and their password on the server.
export function createPreferences({ records, userStore, call }) {
  const revise = (fieldsFor) =>
    records.changeEarly((draft) =>
      draft.put('settings', { ...records.settings(), ...fieldsFor(records.settings()) }),
    );

  /** A null fee goes back to the published rates. */
  const setOwnFee = (market, fee) =>
    revise(({ ownFees: { [market]: replaced, ...others } }) => ({
      ownFees: fee ? { ...others, [market]: fee } : others,
    }));

  async function setPassword(body) {
    await call('PUT', '/account/password', { body });
    userStore.setState({ hasPassword: true });
  }

  return { save: (fields) => revise(() => fields), setOwnFee, setPassword };
}
