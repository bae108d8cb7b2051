import { CONSENT_VERSIONS, REQUIRED_CONSENTS } from '@hanip/rules';
import { Injectable } from '@nestjs/common';
import { Any } from 'typeorm';
import { Consent } from './consent.entity.js';

@Injectable()
export class ConsentsService {
  // Keeps those of a form's fields that are consents, such as { terms: true, nightAlerts: false }.
  async record(manager, userId, form) {
    const choices = Object.entries(CONSENT_VERSIONS)
      .filter(([kind]) => form[kind] !== undefined)
      .map(([kind, version]) => ({ userId, kind, version, agreed: form[kind] }));
    if (choices.length > 0) await manager.insert(Consent, choices);
  }

  // Whether the user agreed to the present version of all that their role requires. Those consents
  // are withdrawn only by deleting the account.
  async hasAgreed(manager, { id: userId, role }) {
    const required = REQUIRED_CONSENTS[role] ?? [];
    const given = await manager.findBy(Consent, { userId, kind: Any(required), agreed: true });
    return required.every((kind) =>
      given.some((consent) => consent.kind === kind && consent.version === CONSENT_VERSIONS[kind]),
    );
  }
}
