// Mocks of third-party native modules.
