// Expo's development server calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= function createPromiseWithResolvers() {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { promise, ...resolvers };
};
