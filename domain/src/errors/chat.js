export default { CANNOT_MESSAGE: 403 };
