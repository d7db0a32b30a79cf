import fc from 'fast-check';
import { expect, test } from 'vitest';
import { house } from '../commands/house.fixture';
import { LIMITS } from '../limits';
import { taskActions } from '../tasks/actions';
import { CURRENCIES } from './currencies';
import { amountText, formatMoney } from './format-money';
import { markPaidIntent } from './mark-paid';
import { parseAmount } from './parse-amount';
import { totalMinor, unpaidLines } from './unpaid';

const read = (typed, currency = 'USD', locale = 'en-US') => {
  const amount = parseAmount(typed, currency, locale);
  return amount.ok ? amount.value : amount.refusal.code;
};

test.each([
  ['2', 200],
  ['2.5', 250],
  ['2,50', 250],
  ['$2.00', 200],
  ['2,00 €', 200],
  ['1 000', 100_000],
  ['1.234,50', 123_450],
  ['1,234.50', 123_450],
  ["1'234.50", 123_450],
  ['12,34,567', 123_456_700],
  ['.5', 50],
  ['2.', 200],
  ['2,-', 200],
  [' usd 3 ', 300],
  ['٢٫٥', 250],
  ['1.234', 'amount_ambiguous'],
  ['1,234', 'amount_ambiguous'],
  ['0.125', 'amount_too_precise'],
  ['-2', 'amount_negative'],
  ['$-2', 'amount_negative'],
  ['50p', 'amount_unreadable'],
  ['50¢', 'amount_unreadable'],
  ['2k', 'amount_unreadable'],
  ['1e3', 'amount_unreadable'],
  ['2 50', 'amount_unreadable'],
  ['1.2.3', 'amount_unreadable'],
  ['', 'amount_unreadable'],
  ['1000000000.01', 'amount_too_large'],
])('%j reads as %j', (typed, expected) => {
  expect(read(typed)).toBe(expected);
});

test("decimals are ISO's, whatever Intl thinks", () => {
  expect([
    read('1,000', 'JPY'),
    read('1.5', 'JPY'),
    read('1.500', 'KWD'),
    read('1,500', 'KWD'),
  ]).toEqual([1000, 'amount_too_precise', 1500, 'amount_ambiguous']);
  expect([formatMoney(150, 'HUF', 'en-US'), formatMoney(150, 'MGA', 'en-US')]).toEqual([
    'HUF\u00a01.50',
    'MGA\u00a01.50',
  ]);
});

test('any amount reads back from how it is shown, in any currency', () => {
  const locales = fc.constantFrom(
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'sv-SE',
    'ja-JP',
    'pt-BR',
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: LIMITS.amountMinor }),
      fc.constantFrom(...CURRENCIES),
      locales,
      (amount, currency, locale) => {
        expect(read(amountText(amount, currency, locale), currency, locale)).toBe(amount);
        expect(read(formatMoney(amount, currency, locale), currency, locale)).toBe(amount);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('Mark paid pays the lines that were seen, and nothing if one of them changed', () => {
  const { rows, sam, leo, assign, send, owed } = house();
  const tasks = [assign(leo, 200), assign(leo, 150), assign(leo, 50)];
  for (const task of tasks) task.finish();
  tasks[0].approve();
  tasks[1].approve();
  const seen = markPaidIntent(leo, unpaidLines(rows, leo), 'USD', 350).args;
  tasks[2].approve();

  expect(
    send(sam, 'payout.markPaid', {
      ...seen,
      lines: [seen.lines[0], seen.lines[0]],
      totalMinor: 400,
    }),
  ).toBe('total_changed');
  expect(send(leo, 'payout.markPaid', seen)).toBe('forbidden');
  expect([send(sam, 'payout.markPaid', seen), owed(leo)]).toEqual([null, 50]);
  expect([send(sam, 'payout.markPaid', seen), owed(leo)]).toEqual(['total_changed', 50]);
});

test('the currency changes only with nothing owed, and open rewards keep their face value', () => {
  const { sam, leo, assign, send } = house();
  const [whole, half] = [assign(leo, 200), assign(leo, 50)];
  const change = () => send(sam, 'household.changeCurrency', { currency: 'JPY' });
  expect(change()).toBe('reward_inexact');
  half.finish();
  half.approve();
  expect(change()).toBe('money_owed');
  send(sam, 'task.delete', { taskId: half.taskId, owedMinor: 50 });

  expect(change()).toBeNull();
  expect(whole.row()).toMatchObject({ rewardMinor: 2, currency: 'JPY' });
  expect(whole.edit({ rewardMinor: 300 })).toBe('currency_changed');
  expect(send(sam, 'task.restore', { taskId: half.taskId })).toBe('currency_changed');
});

test('in any order of taps, stale ones too, what was earned is what was paid plus what is owed', () => {
  const tap = fc.record({
    who: fc.nat(),
    which: fc.nat(),
    staleBy: fc.nat(3),
    offBy: fc.constantFrom(0, -25, 100),
  });
  let payouts = 0;
  fc.assert(
    fc.property(fc.array(tap, { minLength: 40, maxLength: 80 }), (taps) => {
      const { rows, clock, sam, alex, leo, maya, assign, send, owed } = house();
      const tasks = [assign(leo, 200), assign(leo, 150), assign(maya, 50), assign(null, 300)];
      const screens = [];
      for (const { who, which, staleBy, offBy } of taps) {
        const actor = [sam, alex, leo, maya][who % 4];
        const buttons = tasks.flatMap((task) =>
          Object.values(taskActions(task.row(), rows, actor, clock.now)),
        );
        for (const child of [leo, maya]) {
          buttons.push(
            markPaidIntent(
              child,
              unpaidLines(rows, child),
              'USD',
              Math.max(0, owed(child) + offBy),
            ),
          );
        }
        screens.unshift({ actor, intent: buttons[which % buttons.length] });
        const tapped = screens[staleBy === 3 ? screens.length - 1 : 0];
        send(tapped.actor, tapped.intent.type, tapped.intent.args);
      }

      for (const child of [leo, maya]) {
        const earned = Object.values(rows.tasks).filter(
          (task) => task.doneBy === child && task.state === 'approved' && !task.deletedAt,
        );
        const paid = Object.values(rows.payouts).filter(({ childId }) => childId === child);
        expect(totalMinor(paid) + owed(child)).toBe(
          earned.reduce((sum, task) => sum + task.rewardMinor, 0),
        );
        payouts += paid.length;
      }
      const paidIds = Object.values(rows.payoutLines).map((line) => line.taskId ?? line.entryId);
      expect(new Set(paidIds).size).toBe(paidIds.length);
    }),
    { seed: 1, numRuns: 120 },
  );
  expect(payouts).toBeGreaterThan(20);
});
