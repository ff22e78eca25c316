import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Param,
  Post,
  Query,
  Redirect,
  UseGuards,
} from '@nestjs/common';
import { Actor, Allow, MEMBERS, Public } from '../common/access.js';
import { Id } from '../common/params.js';
import { PaymentsService } from './payments.service.js';
import { callback, closing, reference } from './payments.validator.js';
import { RETURN_PAGE } from './return-page.js';
import { SignatureGuard } from './signature.guard.js';

@Controller()
@Dependencies(PaymentsService)
export class PaymentsController {
  constructor(payments) {
    this.payments = payments;
  }

  @Post('orders/:id/payments')
  @Allow(...MEMBERS)
  @Bind(Actor(), Id())
  start(actor, orderId) {
    return this.payments.start(actor, orderId);
  }

  @Post('orders/:id/payments/:reference/close')
  @Allow(...MEMBERS)
  @HttpCode(200)
  @Bind(
    Actor(),
    Id(),
    Param('reference', { schema: reference }),
    Body({ schema: closing }),
  )
  close(actor, orderId, attempt, { result }) {
    return this.payments.close(actor, orderId, attempt, result);
  }

  @Post('payments/callback/:centreId')
  @Public()
  @UseGuards(SignatureGuard)
  @HttpCode(200)
  @Bind(Id('centreId'), Body({ schema: callback }))
  receiveCallback(centreId, report) {
    return this.payments.receiveCallback(centreId, report);
  }

  @Get('payments/return')
  @Public()
  returnPage() {
    return RETURN_PAGE;
  }

  /** Android's web view does not report POSTs, so the app needs a GET to see. */
  @Post('payments/return')
  @Public()
  @Redirect('', 303)
  @Bind(Query())
  returnByPost({ orderId = '', result = '' }) {
    return {
      url: `${this.payments.returnUrl}?${new URLSearchParams({ orderId, result })}`,
    };
  }
}
