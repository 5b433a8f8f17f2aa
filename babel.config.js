module.exports = function configureBabel(api) {
  // Metro selects this profile itself. Under Jest the default is that of the previous Hermes.
  const options = api.env('test') ? { unstable_transformProfile: 'hermes-stable' } : {};
  return { presets: [['babel-preset-expo', options]] };
};
