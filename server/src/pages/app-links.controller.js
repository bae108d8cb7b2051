import { Controller, Dependencies, Get } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { notFound } from '../common/errors.js';
import { CompanyService } from '../company/company.service.js';
import { SETTINGS } from '../settings/settings.module.js';

// iOS and Android read these before they let the app open this site's links.
@Controller('.well-known')
@Allow('anyone')
@Dependencies(CompanyService, SETTINGS)
export class AppLinksController {
  constructor(company, settings) {
    this.company = company;
    this.iosBundleId = settings.IOS_BUNDLE_ID;
  }

  @Get('apple-app-site-association')
  async forIos() {
    const { appleTeamId } = await this.company.find();
    if (!appleTeamId) throw notFound();

    const app = { appIDs: [`${appleTeamId}.${this.iosBundleId}`], components: [{ '/': '/s/*' }] };
    return { applinks: { details: [app] } };
  }

  @Get('assetlinks.json')
  async forAndroid() {
    const { androidPackage, androidFingerprints } = await this.company.find();
    if (!androidPackage || androidFingerprints.length === 0) throw notFound();

    const target = {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidFingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }
}
