/** Where a sign-in provider sends a browser back to. An operator registers both paths with the provider. */
export const WEB_RETURN_PATH = '/sign-in';
export const PHONE_RETURN_PATH = '/auth/phone';

/** The link by which the server hands a provider's answer on to the phone app. */
export const PHONE_RETURN_LINK = 'golftrips://sign-in';
