import type {Payment} from '@feltside/contract';

interface CheckoutRequest {
  paymentId: string;
  /** Minor units of `currency`. */
  amount: number;
  currency: string;
  /** The link in the club's profile, with its placeholders unfilled. */
  paymentLink: string | null;
  publicUrl: string;
}

/** Starts a payment. Its outcome is reported later, through `resolvePayment`. */
export interface PaymentGateway {
  createCheckout(
    request: CheckoutRequest,
  ): Promise<Pick<Payment, 'method' | 'providerRef' | 'qrData'>>;
}
