import { randomUUID } from 'node:crypto';
import testLogins from '../../dev/test-logins.json';
import { ApiUser, sendRequest } from './ApiUser';

const createEmail = () => `${randomUUID()}@example.com`;

/** A new institution with the branch "Head Office". Its default loan is 3 x 5,200 on 12,000. */
export class Lender {
  private recordCount = 0;

  constructor(
    readonly admin: ApiUser,
    readonly branch,
  ) {}

  static async create() {
    const session = await sendRequest('POST', '/institutions', {
      name: 'Test Credit',
      country: 'KE',
      currency: 'KES',
      branchName: 'Head Office',
      adminName: 'Test Administrator',
      email: createEmail(),
      password: testLogins.password,
    });
    const admin = new ApiUser(session);
    return new Lender(admin, await admin.getFirst('/branches'));
  }

  async createUser(role: string, branchId = role === 'officer' ? this.branch.id : null) {
    const email = createEmail();
    const { password } = testLogins;
    await this.admin.post('/users', { name: `Test ${role}`, email, role, branchId, password });
    return ApiUser.signIn(email);
  }

  createProduct(values = {}) {
    return this.admin.post('/loan-products', {
      name: `Product ${++this.recordCount}`,
      rateType: 'flat',
      ratePct: '10',
      period: 'monthly',
      minTerm: 1,
      maxTerm: 12,
      minAmount: '1000',
      maxAmount: '100000',
      feePct: '0',
      penaltyPctPerDay: '1',
      graceDays: 0,
      ...values,
    });
  }

  async createClient(values = {}) {
    const number = 100 + ++this.recordCount;
    const client = await this.admin.post('/clients', {
      branchId: this.branch.id,
      fullName: 'Amina Otieno',
      nationalId: `30000${number}`,
      phone: `+254700000${number}`,
      ...values,
    });
    return this.admin.put(`/clients/${client.id}/credit-limit`, { creditLimit: '50000' });
  }

  async createPendingLoan({ client = null, product = null, applicant = this.admin } = {}) {
    return applicant.post('/loans', {
      clientId: (client ?? (await this.createClient())).id,
      productId: (product ?? (await this.createProduct())).id,
      principal: '12000',
      termCount: 3,
      purpose: 'Stock',
    });
  }

  async createActiveLoan({ disbursedOn = undefined, ...values } = {}) {
    const { id } = await this.createPendingLoan(values);
    const manager = await this.createUser('manager');
    await manager.post(`/loans/${id}/approve`);
    return manager.post(`/loans/${id}/disburse`, { method: 'bank', reference: 'T1', disbursedOn });
  }
}
