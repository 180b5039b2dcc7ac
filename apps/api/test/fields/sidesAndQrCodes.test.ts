import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignFields } from '../../src/pipeline/fields/assignFields';
import { getFieldValues } from '../../src/pipeline/getFieldValues';
import { createSide, type CardLayout } from './cardLayout';

const NAME = { text: 'Jane Okoro', size: 44 };

function assignWithQrCode(layout: CardLayout, qrText: string) {
  return assignFields([createSide(layout, 'front', [qrText])]);
}

function createVCardText(...properties: string[]) {
  return ['BEGIN:VCARD', 'VERSION:3.0', ...properties, 'END:VCARD'].join('\r\n');
}

test('fills gaps from an English back and keeps its translations as unassigned text', () => {
  const front = createSide([
    { text: '株式会社サンプル商事', size: 32 },
    '',
    { text: '山田 太郎', size: 54 },
    '',
    'TEL 03-1234-5678',
  ]);
  const back = createSide(
    [
      { text: 'Sample Trading Co., Ltd.', size: 32 },
      '',
      { text: 'Taro Yamada', size: 48 },
      '',
      'Tel +81-3-1234-5678',
      'yamada@sample.co.jp',
    ],
    'back',
  );
  const assignment = assignFields([front, back]);

  assert.deepEqual(getFieldValues(assignment), {
    fullName: '山田 太郎',
    nameReading: 'Taro Yamada',
    company: '株式会社サンプル商事',
    phone: '03-1234-5678',
    email: 'yamada@sample.co.jp',
  });
  assert.equal(assignment.fields.email?.spans[0]?.side, 'back');
  assert.deepEqual(
    assignment.unassigned.map(({ text }) => text),
    ['Sample Trading Co., Ltd.'],
  );
});

test('fills gaps from a vCard and keeps different printed values', () => {
  const assignment = assignWithQrCode(
    [NAME, 'Director'],
    createVCardText('FN:Jane Okoro', 'TITLE:Engineer', 'EMAIL:jane@wexley.com'),
  );

  assert.deepEqual(getFieldValues(assignment), { fullName: 'Jane Okoro', title: 'Director', email: 'jane@wexley.com' });
  assert.deepEqual(assignment.fields.email?.spans, []);
});

test('spares a doubtful value review when the vCard confirms it', () => {
  const layout = [NAME, '', { text: 'Tel 020 7946 0018', confidence: 0.8 }];

  assert.ok(assignFields([createSide(layout)]).reviewFields.includes('phone'));
  assert.ok(!assignWithQrCode(layout, createVCardText('TEL:+442079460018')).reviewFields.includes('phone'));
});

test('corrects a doubtful value from the vCard', () => {
  const assignment = assignWithQrCode(
    [NAME, '', { text: 'jane@wex1ey.com', confidence: 0.8 }],
    createVCardText('EMAIL:jane@wexley.com'),
  );

  assert.equal(assignment.fields.email?.value, 'jane@wexley.com');
});

test('does not repeat a printed fax number as the untyped number of a vCard', () => {
  assert.equal(
    assignWithQrCode([NAME, '', 'Fax 020 7946 0019'], createVCardText('TEL:+442079460019')).fields.phone,
    undefined,
  );
});

test('reads a MECARD', () => {
  const qrText =
    'MECARD:N:山田,太郎;SOUND:ヤマダ,タロウ;TEL:0312345678;TEL:09012345678;EMAIL:invalid;URL:https\\://sample.co.jp;;';

  assert.deepEqual(getFieldValues(assignWithQrCode([], qrText)), {
    fullName: '山田 太郎',
    nameReading: 'ヤマダ タロウ',
    phone: '0312345678',
    mobile: '09012345678',
    website: 'https://sample.co.jp',
  });
});

test('takes a URL as the website, unless it is a social profile or no web address', () => {
  assert.equal(assignWithQrCode([NAME], 'https://wexley.com/').fields.website?.value, 'https://wexley.com/');
  for (const qrText of [
    'https://line.me/ti/p/abc',
    'https://u.wechat.com/abc',
    'javascript:alert(1)',
    'WIFI:S:guest;;',
  ]) {
    assert.equal(assignWithQrCode([NAME], qrText).fields.website, undefined, qrText);
  }
});
