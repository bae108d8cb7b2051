import { createParamDecorator } from '@nestjs/common';
import helmet from 'helmet';
import { readLanguage } from '../common/parameters.js';
import { en } from './texts/en.js';
import { ko } from './texts/ko.js';

const TEXTS = { en, ko };

// The pages have no script and no form.
export const strictPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    imgSrc: ["'self'"],
    fontSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

// Every template can read these, and a handler gets them from @Visitor().
export function describeVisitor(request, response, next) {
  const browser = request.get('User-Agent') ?? '';
  // KakaoTalk's server fetches a link's preview once, on behalf of every chat that shows it.
  const language = browser.includes('kakaotalk-scrap') ? 'ko' : readLanguage(request);
  // The server has no TLS of its own, and the proxy that gives it TLS needn't say so.
  const protocol = request.app.get('trust proxy') ? 'https' : 'http';

  Object.assign(response.locals, {
    language,
    texts: TEXTS[language],
    origin: `${protocol}://${request.host}`,
    isAndroid: browser.includes('Android'),
  });
  next();
}

export const Visitor = createParamDecorator(
  (_, context) => context.switchToHttp().getResponse().locals,
);
