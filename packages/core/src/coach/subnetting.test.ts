import { BlockList } from 'node:net';
import { expect, test } from 'vitest';
import { seededRandom } from '../random.ts';
import { SUBNET_ASKS, isSubnetAnswer, subnetProblem } from './subnetting.ts';

// The reference works on strings of bits, and so shares no arithmetic with the generator.
const toBits = (address) =>
  address
    .split('.')
    .map((octet) => Number(octet).toString(2).padStart(8, '0'))
    .join('');
const fromBits = (bits) =>
  bits
    .match(/.{8}/g)
    .map((octet) => parseInt(octet, 2))
    .join('.');
const usable = (prefix) => parseInt('1'.repeat(32 - prefix), 2) - 1;

function reference({ address, prefix, hostsNeeded }) {
  if (hostsNeeded) return { prefix: `/${[...Array(31).keys()].findLast((length) => usable(length) >= hostsNeeded)}` };
  const head = toBits(address).slice(0, prefix);
  return {
    network: fromBits(head.padEnd(32, '0')),
    broadcast: fromBits(head.padEnd(32, '1')),
    firstHost: fromBits(`${head.padEnd(31, '0')}1`),
    lastHost: fromBits(`${head.padEnd(31, '1')}0`),
    mask: fromBits('1'.repeat(prefix).padEnd(32, '0')),
    hostCount: String(usable(prefix)),
  };
}

const problemsOf = (ask, length = 400) => {
  const random = seededRandom(ask);
  return Array.from({ length }, () => subnetProblem(random, [ask]));
};

test.each(SUBNET_ASKS)('%s agrees with the reference, step by step', (ask) => {
  for (const problem of problemsOf(ask)) {
    const truth = reference(problem);
    const octetOf = (address, { octet }) => Number(address.split('.')[octet - 1]);
    expect(problem.answer).toBe(truth[ask]);
    expect(problem.answer).not.toBe(problem.address);
    expect(isSubnetAnswer(problem, truth[ask])).toBe(true);
    expect(problem.steps.at(-1).type).toBe(ask);
    for (const step of problem.steps) {
      if (step.address) expect(step.address).toBe(truth[step.type]);
      if (step.type === 'mask') expect(step.mask).toBe(truth.mask);
      if (step.type === 'blockSize') expect(256 - step.blockSize).toBe(octetOf(truth.mask, step));
      if (step.type === 'fit') expect(step.hostsWithOneFewer < step.needed && step.needed <= step.hosts).toBe(true);
      if (step.type === 'block') {
        const expected = [truth.network, problem.address, truth.broadcast].map((address) => octetOf(address, step));
        expect([step.start, step.value, step.end]).toEqual(expected);
      }
    }
  }
});

test("Node's own subnet matching finds the address in its network", () => {
  for (const { address, prefix, answer } of problemsOf('network')) {
    const subnet = new BlockList();
    subnet.addSubnet(answer, prefix);
    expect(subnet.check(address)).toBe(true);
    expect(address).toMatch(/^(10|172\.(1[6-9]|2\d|3[01])|192\.168)\./);
  }
});

test.each([
  [{ ask: 'prefix', answer: '/26' }, ['26', ' / 26'], ['', '/27', '2 6']],
  [{ ask: 'hostCount', answer: '1022' }, ['1,022', '1\u202f022'], ['1024', '10,22']],
  [{ ask: 'network', prefix: 26, answer: '10.1.11.0' }, ['10,1,11,0', '10.1.11.0/26'], ['10.11.1.0', '10.1.11.0/24']],
])('typing an answer to %j', (problem, right, wrong) => {
  expect([...right, ...wrong].filter((typed) => isSubnetAnswer(problem, typed))).toEqual(right);
});
