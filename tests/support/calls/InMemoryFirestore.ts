/** The part of Firestore that the voice webhooks use, for tests that run them one at a time, thousands of times. */
export class InMemoryFirestore {
  readonly dataByPath = new Map<string, object>();

  doc(path: string) {
    const get = async () => {
      const data = this.dataByPath.get(path);
      return { data: () => data, get: (field: string) => data?.[field] };
    };
    return { path, get };
  }

  collection(name: string, filters = {}) {
    return {
      doc: (id: string) => this.doc(`${name}/${id}`),
      where: (field: string, _operator: '==', value: unknown) =>
        this.collection(name, { ...filters, [field]: value }),
      get: async () => ({
        docs: this.listDocuments(name, filters).map((data) => ({ data: () => data })),
      }),
    };
  }

  getAll(...references) {
    return Promise.all(references.map((reference) => reference.get()));
  }

  runTransaction(work) {
    return work({
      get: (query) => query.get(),
      getAll: (...references) => this.getAll(...references),
      set: ({ path }, data) => this.dataByPath.set(path, data),
    });
  }

  listDocuments(name: string, filters = {}) {
    return [...this.dataByPath]
      .filter(([path]) => path.startsWith(`${name}/`))
      .map(([, data]) => data)
      .filter((data) => Object.entries(filters).every(([field, value]) => data[field] === value));
  }
}
