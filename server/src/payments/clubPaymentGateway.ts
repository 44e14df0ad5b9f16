import {APP_PATHS, buildPath, formatDecimalMoney} from '@feltside/contract';
import type {PaymentGateway} from './paymentGateway';

// A link copied from a browser's address bar has its braces percent-encoded.
const PLACEHOLDER = /(?:\{|%7B)(amount|currency|reference)(?:\}|%7D)/gi;

/** Short enough to read out at a desk or type into a bank transfer. */
export function getPaymentReference(paymentId: string): string {
  return paymentId.slice(0, 8).toUpperCase();
}

/** Fills the link's placeholders. A link without any gets `values` as query parameters. */
function fillPaymentLink(paymentLink: string, values: Record<string, string>): string {
  const filledLink = paymentLink.replace(
    PLACEHOLDER,
    (placeholder, name: string) => values[name.toLowerCase()] ?? placeholder,
  );
  const url = new URL(filledLink);
  if (filledLink === paymentLink) {
    Object.entries(values).forEach(([name, value]) => url.searchParams.set(name, value));
  }
  return url.href;
}

/** The club collects the money, through its own link or at its desk, and a manager confirms. */
export const clubPaymentGateway: PaymentGateway = {
  async createCheckout({paymentId, amount, currency, paymentLink, publicUrl}) {
    const providerRef = getPaymentReference(paymentId);
    if (paymentLink === null) {
      const qrData = publicUrl + buildPath(APP_PATHS.payment, {paymentId});
      return {method: 'desk', providerRef, qrData};
    }
    const values = {amount: formatDecimalMoney(amount, currency), currency, reference: providerRef};
    return {method: 'link', providerRef, qrData: fillPaymentLink(paymentLink, values)};
  },
};
