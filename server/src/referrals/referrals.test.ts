import fc from "fast-check";
import { expect, test } from "vitest";
import { countOutcomes, outcome, serverForSuite, times } from "../testing/suite";

const server = serverForSuite();
const codeOf = (user) => user.session.user.referralCode;
const redeem = (user, code) => user.send("POST /referrals/redeem", { code });
const bonuses = (...users) => Promise.all(users.map(async (user) => (await user.me()).bonusChecks));

test("both get 5 after the invitee's first check, spent after the daily ones", async () => {
  const [inviter, invitee] = await times(2, () => server.signIn());
  const typed = ` ${codeOf(inviter).toLowerCase().replace(/..../, "$& ")}\n`;
  expect((await redeem(invitee, typed)).body).toMatchObject({
    referredBy: codeOf(inviter),
    bonusChecks: 0,
    referralPaid: false,
    redeemBy: null,
  });
  await times(3, () => invitee.check());
  expect(await inviter.me()).toMatchObject({ bonusChecks: 5, invitesCounted: 1 });
  expect(await invitee.me()).toMatchObject({ bonusChecks: 5, invitesCounted: 0, checksLeft: 0, referralPaid: true });

  expect(countOutcomes(await times(7, () => invitee.tryCheck()))).toEqual({ 200: 5, "402 quota_exhausted": 2 });
  server.clock.advance({ days: 1 });
  expect(await invitee.me()).toMatchObject({ bonusChecks: 0, checksLeft: 3 });
});

test("not your own code, an unknown one, a second one, or after 7 days", async () => {
  const [inviter, onTime, late] = await times(3, () => server.signIn());
  expect(outcome(await redeem(inviter, codeOf(inviter)))).toBe("409 own_code");
  expect(outcome(await redeem(onTime, "AAAAAAAA"))).toBe("404 unknown_code");
  expect(outcome(await redeem(onTime, "AAAAAAA\0"))).toBe("400 invalid_request");
  server.clock.advance({ days: 7, minutes: -10 });
  await Promise.all([onTime.refresh(), late.refresh()]);
  expect(outcome(await redeem(onTime, codeOf(inviter)))).toBe("200");
  expect(outcome(await redeem(onTime, codeOf(late)))).toBe("409 already_redeemed");
  server.clock.advance({ minutes: 11 });
  expect(outcome(await redeem(late, codeOf(inviter)))).toBe("409 redeem_too_late");
});

test("of two friends who race to redeem each other's codes, one does, once", async () => {
  const pair = await times(2, () => server.signIn());
  const race = async (user, index) => {
    const [imageUrl, code] = [await user.upload(), codeOf(pair[1 - index])];
    return (await Promise.all([times(3, () => user.check({ imageUrl })), times(4, () => redeem(user, code))]))[1];
  };
  const redeems = (await Promise.all(pair.map(race))).flat();
  expect(countOutcomes(redeems)).toEqual({ 200: 1, "409 already_redeemed": 3, "409 circular_invite": 4 });
  expect(await bonuses(...pair)).toEqual([5, 5]);
});

test("a circle is refused through a third friend or a second address too", async () => {
  const [a, b, c, aliasOfA] = await times(4, (index) =>
    server.signIn(`${["a", "b", "c", "a+2"][index]}@circle.example`),
  );
  await redeem(b, codeOf(a));
  await redeem(c, codeOf(b));
  for (const user of [a, aliasOfA]) expect(outcome(await redeem(user, codeOf(c)))).toBe("409 circular_invite");
});

test.each([
  ["sam@example.com", "sam+1@example.com", "Sam+2+3@example.com", "sam+4@example.com"],
  ["jolee@gmail.com", "jo.lee@gmail.com", "j.o.lee+1@googlemail.com", "jole.e@gmail.com"],
])("the addresses of %s cannot invite each other, and redeem one code between them", async (first, ...others) => {
  const [friend, owner, ...aliases] = await Promise.all([undefined, first, ...others].map(server.signIn));
  expect(outcome(await redeem(aliases[0], codeOf(owner)))).toBe("409 own_code");
  const latecomer = aliases.pop();
  const replies = await Promise.all(aliases.map((alias) => redeem(alias, codeOf(friend))));
  expect(countOutcomes(replies)).toEqual({ 200: 1, "409 already_redeemed": 1 });
  for (const alias of aliases) await alias.ok("DELETE /me");
  expect(outcome(await redeem(latecomer, codeOf(friend)))).toBe("409 already_redeemed");
});

test("10 invites pay their inviter in 30 days, and every invitee is paid", async () => {
  const inviter = await server.signIn();
  async function invite() {
    const invitee = await server.signIn();
    await redeem(invitee, codeOf(inviter));
    await invitee.check();
    return invitee;
  }
  expect(await bonuses(...(await times(12, invite)))).toEqual(Array(12).fill(5));
  expect(await inviter.me()).toMatchObject({ bonusChecks: 50, invitesCounted: 10 });
  server.clock.advance({ days: 30 });
  await invite();
  expect(await inviter.me()).toMatchObject({ bonusChecks: 55, invitesCounted: 11 });
});

test("in any order of events, each bonus is 5 for every invite that has a check", async () => {
  const someone = fc.nat(2);
  const event = fc.record({ actor: someone, redeems: fc.option(someone, { freq: 2 }) });
  await fc.assert(
    fc.asyncProperty(fc.array(event, { minLength: 4, maxLength: 8 }), async (events) => {
      const users = await times(3, () => server.signIn());
      await Promise.all(users.map((user) => user.goPremium()));
      const inviterOf = new Map();
      for (const { actor, redeems } of events) {
        await (redeems === null ? users[actor].check() : redeem(users[actor], codeOf(users[redeems])));
        const closesCircle = [redeems, inviterOf.get(redeems), inviterOf.get(inviterOf.get(redeems))].includes(actor);
        if (redeems !== null && !closesCircle && !inviterOf.has(actor)) inviterOf.set(actor, redeems);
      }
      const hasChecked = (user) => events.some(({ actor, redeems }) => actor === user && redeems === null);
      const rewarded = [...inviterOf].filter(([invitee]) => hasChecked(invitee)).flat();
      expect(await bonuses(...users)).toEqual(
        users.map((_, user) => 5 * rewarded.filter((one) => one === user).length),
      );
    }),
    { seed: 1, numRuns: 12 },
  );
});
