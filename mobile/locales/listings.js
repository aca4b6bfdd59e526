export default { en: {}, fr: {}, sw: {} };
