// JSON from outside, which may be malformed or nested too deeply to write again. Both give undefined for that.

const orUndefined = (convert) => (value) => {
  try {
    return convert(value);
  } catch {
    return undefined;
  }
};

const parseJson = orUndefined(JSON.parse);
const compactJson = orUndefined(JSON.stringify);

module.exports = { parseJson, compactJson };
