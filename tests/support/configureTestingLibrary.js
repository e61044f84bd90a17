const { configure } = require('@testing-library/react-native');

// A loaded machine can exceed the default of 1 s for `findBy` queries and `waitFor`.
configure({ asyncUtilTimeout: 30_000 });
