import { parseTable } from '@test/support/create-situation';

import { adviseCalls, evaluateCall } from './advise-calls';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { listLegalCalls } from '../situation/legal-calls';

const listCalls = (text) => adviseCalls(parseTable(text), DEFAULT_SETTINGS).calls;
const formatCall = ({ kind, calledTile, handTiles }) => `${kind} ${calledTile} ${handTiles.join('')}`;

function evaluateNamedCall(text, callText) {
  const situation = parseTable(text);
  const call = listLegalCalls(situation).find((legalCall) => formatCall(legalCall) === callText);
  return evaluateCall(situation, call, DEFAULT_SETTINGS);
}

describe('adviseCalls', () => {
  it('lists each chi and pon, but no kan', () => {
    const calls = listCalls('23m999p15z [777z] [678s]; turn 9');

    expect(calls.map(formatCall).sort()).toEqual(['chi 1m 2m3m', 'chi 4m 2m3m', 'pon 9p 9p9p']);
  });

  it('ranks the call that gives a yaku first', () => {
    expect(formatCall(listCalls('23m99p155z [123p] [678s]; turn 9')[0])).toBe('pon 5z 5z5z');
  });

  it('lists a call with and without the red five', () => {
    const calls = listCalls('405m99p15z [777z] [678s]; turn 9');

    expect(calls.map(formatCall)).toEqual(expect.arrayContaining(['chi 3m 4m0m', 'chi 3m 4m5m']));
  });

  it.each([
    ['in riichi', '234678m35p23455s; turn 9; riichi'],
    ['for 14 tiles', '234678m357p23455s; turn 9'],
    ['on the last tile', '234678m35p23455s; turn 17; wall 1'],
  ])('lists nothing %s', (_condition, text) => {
    expect(listCalls(text)).toEqual([]);
  });
});

describe('evaluateCall', () => {
  it.each([
    ['a value honor with two red fives', '30m40678p6799s77z; seat W; turn 5', 'pon 7z 7z7z'],
    ['a tanyao tenpai with three dora', '34068m46p22567s1z; seat S; turn 9; dora 2s', 'chi 7m 6m8m'],
    ['a tenpai without a yaku just before the draw', '123789m13p4699s1z; turn 15', 'chi 2p 1p3p'],
  ])('favors calling for %s', (_gain, text, callText) => {
    expect(evaluateNamedCall(text, callText).marginPoints).toBeGreaterThan(100);
  });

  it.each([
    ['a one-shanten hand', '123789m23p4599s1z; turn 5', 'chi 1p 2p3p'],
    ['a distant hand', '35889m144p1148s1z; turn 2', 'pon 1s 1s1s'],
  ])('favors passing if the call leaves %s without a yaku', (_hand, text, callText) => {
    expect(evaluateNamedCall(text, callText).marginPoints).toBeLessThan(0);
  });

  it('favors passing for a closed hand that is already tenpai', () => {
    expect(evaluateNamedCall('234678m34p23455s; turn 6', 'chi 3m 2m4m').marginPoints).toBeLessThan(0);
  });

  it('takes the wider wait after the call', () => {
    expect(evaluateNamedCall('123m568p99s77z [678s]; turn 9', 'pon 7z 7z7z').discardTile).toBe('8p');
  });

  it('never discards the called tile or its suji swap', () => {
    expect(evaluateNamedCall('234m9p [777z] [678s] [123p]; turn 9', 'chi 1m 2m3m').discardTile).toBe('9p');
  });

  it('gives the same margin whether or not the offered tile is entered', () => {
    const text = '23m99p155z [123p] [678s]; turn 9; left folded';

    const enteredCall = evaluateNamedCall(`${text} 5z`, 'pon 5z 5z5z');

    expect(enteredCall.marginPoints).toBeCloseTo(evaluateNamedCall(text, 'pon 5z 5z5z').marginPoints);
  });

  it('rejects a kan', () => {
    expect(() => evaluateNamedCall('23m999p15z [777z] [678s]; turn 9', 'openKan 9p 9p9p9p')).toThrow(
      new RangeError('call must be a legal chi or pon, received openKan on 9p'),
    );
  });
});
