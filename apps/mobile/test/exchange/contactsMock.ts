export class Contact {
  static create = jest.fn();
  static getAllDetails = jest.fn(async () => []);

  constructor(id) {
    this.id = id;
  }
}

for (const methodName of ['getDetails', 'patch', 'addPhone', 'addEmail', 'addAddress', 'addUrlAddress']) {
  Contact.prototype[methodName] = jest.fn(async () => ({}));
}

export const ContactField = {};
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
