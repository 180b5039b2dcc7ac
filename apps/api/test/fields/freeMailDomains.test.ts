import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isFreeMailDomain } from '../../src/lib/freeMailDomains';

test('recognises free-mail, ISP and carrier domains', () => {
  for (const domain of ['gmail.com', 'GMail.com', 'yahoo.co.jp', 'au.com', 'qq.com', '139.com', 'uol.com.br']) {
    assert.equal(isFreeMailDomain(domain), true, domain);
  }
});

test('recognises the subdomains that ISPs assign', () => {
  for (const domain of ['abox3.so-net.ne.jp', 'blue.ocn.ne.jp', 'vip.163.com', 'ms12.hinet.net']) {
    assert.equal(isFreeMailDomain(domain), true, domain);
  }
});

test('rejects company, university and documentation domains', () => {
  for (const domain of ['example.com', 'mail.example.com', 'acme.example', 'toyota.co.jp', 'nus.edu.sg', 'ne.jp', '']) {
    assert.equal(isFreeMailDomain(domain), false, domain);
  }
});
