import providerDomains from 'email-providers/all.json' with { type: 'json' };
import { getDomain } from 'tldts';
import regionalDomains from './regionalMailDomains.json' with { type: 'json' };

/** Documentation and university domains, which `email-providers` lists although nobody can sign up at them. */
const INSTITUTION_DOMAIN = /^example\.|\.(?:edu|ac)\.[a-z]{2}$/;

const FREE_MAIL_DOMAINS = new Set([
  ...providerDomains.filter((domain) => !INSTITUTION_DOMAIN.test(domain)),
  ...Object.values(regionalDomains).flat(),
]);

/** Returns whether `domain`, or the registrable domain above it, belongs to a free-mail service, ISP or carrier. */
export function isFreeMailDomain(domain: string): boolean {
  const hostname = domain.trim().toLowerCase();
  return FREE_MAIL_DOMAINS.has(hostname) || FREE_MAIL_DOMAINS.has(getDomain(hostname) ?? '');
}
