// The seller's settings on this phone.
export function createPreferences({ records }) {
  const revise = (fieldsFor) =>
    records.changeEarly((draft) =>
      draft.put('settings', { ...records.settings(), ...fieldsFor(records.settings()) }),
    );

  /** A null fee goes back to the published rates. */
  const setOwnFee = (market, fee) =>
    revise(({ ownFees: { [market]: replaced, ...others } }) => ({
      ownFees: fee ? { ...others, [market]: fee } : others,
    }));

  return { save: (fields) => revise(() => fields), setOwnFee };
}
