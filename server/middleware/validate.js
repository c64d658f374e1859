// Reads and checks a request's input. What passed is in `req.input`; anything else is INVALID_INPUT.
const express = require('express');
const { body, matchedData, validationResult } = require('express-validator');
const { LIMITS } = require('../config/limits');
const { invalidInput } = require('../rules/api-error');

const parseJson = express.json({ limit: LIMITS.jsonBytes });

/** Reads a JSON body into `req.body`, dropping the connection if it stalls. */
function readJson(req, res, next) {
  const { socket } = req;
  socket.setTimeout(LIMITS.uploadStallMs);
  parseJson(req, res, (error) => {
    socket.setTimeout(0);
    next(error);
  });
}

/** Runs express-validator chains, and names each field's first problem. */
function validate(...chains) {
  return async (req, _res, next) => {
    for (const chain of chains) await chain.run(req);
    const problems = validationResult(req).formatWith((problem) => problem.msg);
    if (!problems.isEmpty()) throw invalidInput(problems.mapped());
    req.input = matchedData(req);
    next();
  };
}

/** A body field that is one string. express-validator alone would also take a number or a list. */
const textField = (name, message) =>
  body(name, message)
    .custom((value) => typeof value === 'string')
    .bail();

/** The id that the app gives a metered call. */
const requestId = () => textField('id', 'Send a UUID as the id.').isUUID('loose');

/** Requires that `photoUpload` got a photo in this field. */
const requiredPhoto = (name, message) =>
  body(name, message).custom((_value, { req }) => req.photos[name].length > 0);

module.exports = { readJson, validate, textField, requestId, requiredPhoto };
