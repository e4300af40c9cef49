import { type Random, randomInteger } from '../random.ts';

export const SUBNET_ASKS = ['network', 'broadcast', 'firstHost', 'lastHost', 'hostCount', 'mask', 'prefix'] as const;
export type SubnetAsk = (typeof SUBNET_ASKS)[number];

/** One line of the working, for a screen to put into words. Octets count from 1. */
export type SubnetStep =
  /** The prefix fills `fullOctets` octets and `extraBits` more bits. */
  | { type: 'mask'; prefix: number; fullOctets: number; extraBits: number; mask: string }
  /** 256 − maskValue = blockSize. */
  | { type: 'blockSize'; octet: number; maskValue: number; blockSize: number }
  /** The address's value in that octet lies in the block from `start` to `end`. */
  | { type: 'block'; octet: number; value: number; start: number; end: number }
  | { type: 'network' | 'broadcast' | 'firstHost' | 'lastHost'; address: string }
  /** 32 − prefix = hostBits, and 2^hostBits − 2 = hosts. */
  | { type: 'hostCount'; prefix: number; hostBits: number; hosts: number }
  /** `hostBits` hold `hosts`, enough for `needed`; one bit fewer holds only `hostsWithOneFewer`. */
  | { type: 'fit'; needed: number; hostBits: number; hosts: number; hostsWithOneFewer: number }
  /** 32 − hostBits = prefix. */
  | { type: 'prefix'; hostBits: number; prefix: number };

export type SubnetProblem = { answer: string; steps: SubnetStep[] } & (
  | { ask: Exclude<SubnetAsk, 'prefix'>; address: string; prefix: number }
  /** The smallest subnet, as a prefix length, that holds this many hosts. */
  | { ask: 'prefix'; hostsNeeded: number }
);

const PRIVATE_RANGES = [
  { first: 0x0a000000, prefix: 8 },
  { first: 0xac100000, prefix: 12 },
  { first: 0xc0a80000, prefix: 16 },
];

const dotted = (value: number): string => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255).join('.');
const hostsIn = (hostBits: number): number => 2 ** hostBits - 2;

/** A new problem on a private range. Half are /24 or longer, as most exam questions are. */
export function subnetProblem(random: Random, asks: readonly SubnetAsk[] = SUBNET_ASKS): SubnetProblem {
  const ask = asks[randomInteger(random, 0, asks.length - 1)] ?? 'network';
  if (ask === 'prefix') return sizingProblem(random);

  const prefix = random() < 0.5 ? randomInteger(random, 24, 30) : randomInteger(random, 10, 23);
  const ranges = PRIVATE_RANGES.filter((range) => range.prefix <= prefix);
  const range = ranges[randomInteger(random, 0, ranges.length - 1)] ?? { first: 0x0a000000, prefix: 8 };
  const hostBits = 32 - prefix;
  const size = 2 ** hostBits;
  const network = range.first + size * randomInteger(random, 0, 2 ** (prefix - range.prefix) - 1);
  // The address given is a host, and never the one asked for.
  const host = network + randomInteger(random, ask === 'firstHost' ? 2 : 1, size - (ask === 'lastHost' ? 3 : 2));
  const given = { ask, address: dotted(host), prefix };

  if (ask === 'hostCount') {
    const hosts = hostsIn(hostBits);
    return { ...given, answer: String(hosts), steps: [{ type: 'hostCount', prefix, hostBits, hosts }] };
  }
  const [fullOctets, extraBits] = [Math.floor(prefix / 8), prefix % 8];
  const mask = dotted(2 ** 32 - size);
  const maskStep: SubnetStep = { type: 'mask', prefix, fullOctets, extraBits, mask };
  if (ask === 'mask') return { ...given, answer: mask, steps: [maskStep] };

  const octet = fullOctets + 1;
  const blockSize = 2 ** (8 - extraBits);
  const value = (host >>> (32 - 8 * octet)) & 255;
  const start = value - (value % blockSize);
  const addresses = { network, firstHost: network + 1, lastHost: network + size - 2, broadcast: network + size - 1 };
  const edge = ask === 'network' || ask === 'firstHost' ? 'network' : 'broadcast';
  const steps: SubnetStep[] = [
    maskStep,
    { type: 'blockSize', octet, maskValue: 256 - blockSize, blockSize },
    { type: 'block', octet, value, start, end: start + blockSize - 1 },
    ...[...new Set([edge, ask] as const)].map((type) => ({ type, address: dotted(addresses[type]) })),
  ];
  return { ...given, answer: dotted(addresses[ask]), steps };
}

function sizingProblem(random: Random): SubnetProblem {
  const hostBits = randomInteger(random, 3, 12);
  const [hostsWithOneFewer, hosts] = [hostsIn(hostBits - 1), hostsIn(hostBits)];
  const needed = randomInteger(random, hostsWithOneFewer + 1, hosts);
  const prefix = 32 - hostBits;
  const steps: SubnetStep[] = [
    { type: 'fit', needed, hostBits, hosts, hostsWithOneFewer },
    { type: 'prefix', hostBits, prefix },
  ];
  return { ask: 'prefix', hostsNeeded: needed, answer: `/${prefix}`, steps };
}

/** Forgives a missing slash, digit grouping, and commas for dots, which is all that a French keypad offers. */
export function isSubnetAnswer(problem: SubnetProblem, typed: string): boolean {
  const text = typed.trim();
  if (problem.ask === 'prefix') return `/${text.replace(/^\/\s*/, '')}` === problem.answer;
  if (problem.ask === 'hostCount') return text.replace(/[\s,](?=\d{3}\b)/g, '') === problem.answer;
  return text.replace(/\s*[.,]\s*/g, '.').replace(`/${problem.prefix}`, '') === problem.answer;
}
