// Small tests of a value's shape, for data that comes from storage or a file.
export const text = (value) => typeof value === 'string';
export const isObject = (value) => typeof value === 'object' && value !== null;
export const oneOf = (values) => (value) => values.includes(value);
export const maybe = (fits) => (value) => value == null || fits(value);
export const unlessAbsent = (fits) => (value) => value === undefined || fits(value);
export const listOf = (fits) => (value) => Array.isArray(value) && value.every(fits);
export const mapOf = (fits) => (value) => isObject(value) && Object.values(value).every(fits);

export function shape(fields) {
  const rules = Object.entries(fields);
  return (value) => isObject(value) && rules.every(([field, fits]) => fits(value[field]));
}
