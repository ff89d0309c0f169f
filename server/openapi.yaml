openapi: 3.0.3
info:
  title: Tefteri API
  version: '1'
paths:
  /account:
    delete:
      operationId: account_destroy
      description: Delete the account and the companies that it owns.
      tags:
      - account
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionRequest'
  /account/deletion-preview:
    get:
      operationId: account_deletion_preview_retrieve
      description: The companies that deleting the account would delete.
      tags:
      - account
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionPreview'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /allocations/{id}:
    delete:
      operationId: allocations_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - allocations
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /assistant/messages:
    get:
      operationId: assistant_messages_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - assistant
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssistantMessageList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: assistant_messages_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssistantQuestionRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantMessage'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: assistant_messages_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assistant
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /audit-entries:
    get:
      operationId: audit_entries_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - audit-entries
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuditEntryList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/code:
    post:
      operationId: auth_code_create
      description: Email a six-digit code. The reply is the same for known and unknown
        addresses.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: Revoke the request's token.
      tags:
      - auth
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/verify:
    post:
      operationId: auth_verify_create
      description: Exchange the emailed code for a bearer token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bank-accounts:
    get:
      operationId: bank_accounts_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-accounts
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BankAccount'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: bank_accounts_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BankAccountInputRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankAccount'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bank-accounts/{id}:
    get:
      operationId: bank_accounts_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-accounts
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankAccount'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: bank_accounts_partial_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBankAccountUpdateRequest'
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankAccount'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: bank_accounts_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-accounts
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bank-accounts/{id}/import:
    post:
      operationId: bank_accounts_import_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-accounts
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/StatementUploadRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StatementImport'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bank-accounts/{id}/import/preview:
    post:
      operationId: bank_accounts_import_preview_create
      description: Say what importing the file would do, without storing anything.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-accounts
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/StatementUploadRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StatementPreview'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bank-imports/{id}:
    delete:
      operationId: bank_imports_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-imports
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bank-movements:
    get:
      operationId: bank_movements_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: account_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: state
        schema:
          enum:
          - pending
          - done
          type: string
          minLength: 1
      tags:
      - bank-movements
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBankMovementList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: bank_movements_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-movements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BankMovementInputRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankMovement'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bank-movements/{id}:
    get:
      operationId: bank_movements_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-movements
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankMovement'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: bank_movements_partial_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-movements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBankMovementUpdateRequest'
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankMovement'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: bank_movements_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-movements
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bank-movements/{id}/match:
    post:
      operationId: bank_movements_match_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-movements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BankMatchInputRequest'
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankMovement'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bank-movements/{id}/payments:
    get:
      operationId: bank_movements_payments_list
      description: List the recorded payments that fit in what remains of the movement,
        newest first.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - bank-movements
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPaymentList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bank-movements/{id}/unmatch:
    post:
      operationId: bank_movements_unmatch_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bank-movements
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankMovement'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /companies:
    get:
      operationId: companies_list
      description: The companies of which the signed-in user is a member.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - companies
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCompanySummaryList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: companies_create
      description: The companies of which the signed-in user is a member.
      tags:
      - companies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCompanyRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /company:
    get:
      operationId: company_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - company
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: company_partial_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - company
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCompanyDetailsRequest'
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /company/leave:
    post:
      operationId: company_leave_create
      description: End the caller's membership. The owner transfers the ownership
        first.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - company
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /company/logo:
    get:
      operationId: company_logo_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - company
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: company_logo_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - company
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/LogoRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: company_logo_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - company
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts:
    get:
      operationId: contacts_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: has_balance
        schema:
          type: boolean
      - in: query
        name: is_archived
        schema:
          type: boolean
      - in: query
        name: kind
        schema:
          enum:
          - customer
          - supplier
          - both
          type: string
          minLength: 1
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: price_list_id
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: tax_id
        schema:
          type: string
          minLength: 1
          maxLength: 30
      tags:
      - contacts
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedContactList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: contacts_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactCreateRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts/{id}:
    get:
      operationId: contacts_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: contacts_partial_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedContactUpdateRequest'
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: contacts_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts/{id}/reminder:
    post:
      operationId: contacts_reminder_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequestRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts/{id}/statement:
    get:
      operationId: contacts_statement_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Statement'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts/{id}/statement/csv:
    get:
      operationId: contacts_statement_csv_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts/{id}/statement/email:
    post:
      operationId: contacts_statement_email_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StatementEmailRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts/{id}/statement/pdf:
    get:
      operationId: contacts_statement_pdf_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts/{id}/statement/rows:
    get:
      operationId: contacts_statement_rows_list
      description: List the period's entries newest first, each with the balance after
        it.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - contacts
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStatementRowList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /contacts/export:
    get:
      operationId: contacts_export_retrieve
      description: Every record, in the columns that the import reads.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /dashboard:
    get:
      operationId: dashboard_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dashboard
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents:
    get:
      operationId: documents_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: contact_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: query
        name: document_type
        schema:
          type: array
          items:
            type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: payment
        schema:
          enum:
          - open
          - overdue
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: side
        schema:
          enum:
          - income
          - expense
          - none
          type: string
          minLength: 1
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - draft
            - issued
            - queued
            - transmitted
            - failed
            - cancelled
            type: string
      tags:
      - documents
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDocumentRowList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: documents_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentInputRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/{id}:
    get:
      operationId: documents_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: documents_update
      description: Replace a draft's content, which may be incomplete, or a failed
        document's, which must be valid.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentInputRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: documents_partial_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDocumentChangesRequest'
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: documents_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/{id}/cancel:
    post:
      operationId: documents_cancel_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentCancellationRequest'
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/{id}/convert:
    post:
      operationId: documents_convert_create
      description: Create a draft that follows this document, and return the draft.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentConversionRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/{id}/credit:
    post:
      operationId: documents_credit_create
      description: Issue a credit of this document, and return the credit.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentCreditRequest'
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/{id}/duplicate:
    post:
      operationId: documents_duplicate_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentDuplicationRequest'
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/{id}/email:
    post:
      operationId: documents_email_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequestRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/{id}/issue:
    post:
      operationId: documents_issue_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/{id}/ledger-entry:
    get:
      operationId: documents_ledger_entry_retrieve
      description: Return the document's entry with what settles it. A document that
        is not posted has none.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntryDetail'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/{id}/pdf:
    get:
      operationId: documents_pdf_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/{id}/remainder:
    get:
      operationId: documents_remainder_retrieve
      description: What can still be credited, converted or returned.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentRemainder'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/{id}/resolve:
    post:
      operationId: documents_resolve_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentResolutionRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/{id}/retry:
    post:
      operationId: documents_retry_create
      description: Queue a failed document again, or send a pending operation now.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/{id}/xml:
    get:
      operationId: documents_xml_retrieve
      description: The myDATA XML that the provider receives.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/xml:
              schema:
                type: string
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /documents/previous:
    post:
      operationId: documents_previous_create
      description: Register a document of a previous program, so that it can be credited.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviousDocumentRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /exports:
    get:
      operationId: exports_list
      description: Full exports of the company, newest first.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - exports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCompanyExportList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: exports_create
      description: Start an export in the background, or return the one that is running.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompanyExport'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /exports/{id}/archive:
    get:
      operationId: exports_archive_retrieve
      description: Full exports of the company, newest first.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: health_retrieve
      description: Succeeds while the database answers. Redis is not checked, because
        the API works without it.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /imports:
    post:
      operationId: imports_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /imports/{id}:
    get:
      operationId: imports_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /imports/{id}/confirm:
    post:
      operationId: imports_confirm_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportOptionsRequest'
      security:
      - memberBearer: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /imports/{id}/preview:
    post:
      operationId: imports_preview_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportOptionsRequest'
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /imports/template:
    get:
      operationId: imports_template_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: kind
        schema:
          enum:
          - contacts
          - products
          type: string
          minLength: 1
        required: true
      tags:
      - imports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /invitations:
    get:
      operationId: invitations_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - invitations
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInvitationList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: invitations_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invitation'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /invitations/{id}:
    delete:
      operationId: invitations_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ledger-entries/{id}:
    get:
      operationId: ledger_entries_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ledger-entries
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntryDetail'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ledger-entries/{id}/allocate:
    post:
      operationId: ledger_entries_allocate_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ledger-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AllocateRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntryDetail'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /lock-date:
    put:
      operationId: lock_date_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lock-date
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LockDateRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LockDate'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /members:
    get:
      operationId: members_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - members
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /members/{id}:
    delete:
      operationId: members_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /members/{id}/role:
    put:
      operationId: members_role_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberRoleRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /members/{id}/transfer-ownership:
    post:
      operationId: members_transfer_ownership_create
      description: Make this member the owner. Only the current owner may call it.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notes:
    get:
      operationId: notes_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: delivery_status
        schema:
          enum:
          - draft
          - pending
          - in_transit
          - delivered
          - refused
          - cancelled
          - received
          type: string
          minLength: 1
      - in: query
        name: driver_id
        schema:
          type: string
          format: uuid
      - in: query
        name: needs_review
        schema:
          type: boolean
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - notes
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNoteSummaryList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notes/{id}:
    get:
      operationId: notes_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notes/{id}/pdf:
    get:
      operationId: notes_pdf_retrieve
      description: The note without prices, also when it is an invoice.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notes/{id}/proof:
    post:
      operationId: notes_proof_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NoteProofRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notes/{id}/refusal:
    post:
      operationId: notes_refusal_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteRefusalRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notes/{id}/review:
    post:
      operationId: notes_review_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notes/{id}/start:
    post:
      operationId: notes_start_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteStartRequest'
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notes/assign:
    post:
      operationId: notes_assign_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteAssignmentRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notes/assigned:
    get:
      operationId: notes_assigned_list
      description: The caller's open notes and those finished today, in full, so that
        a device can show them offline.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Note'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notes/carriers:
    get:
      operationId: notes_carriers_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Carrier'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notes/group-qr:
    post:
      operationId: notes_group_qr_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteSelectionRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupQr'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /open-entries:
    get:
      operationId: open_entries_list
      description: List the entries that are not fully allocated, earliest due date
        first.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: contact_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: is_debit
        schema:
          type: boolean
          nullable: true
        description: True for positive open amounts, false for negative ones.
      - in: query
        name: is_overdue
        schema:
          type: boolean
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: side
        schema:
          enum:
          - receivable
          - payable
          type: string
          minLength: 1
      tags:
      - open-entries
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLedgerEntryList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /open-entries/totals:
    get:
      operationId: open_entries_totals_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - open-entries
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerTotals'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /overview:
    get:
      operationId: overview_retrieve
      parameters:
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      tags:
      - overview
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Overview'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /payments:
    get:
      operationId: payments_list
      description: List the payments that have a contact. Anonymous retail payments
        belong to their receipts.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: contact_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: side
        schema:
          enum:
          - receivable
          - payable
          type: string
          minLength: 1
      tags:
      - payments
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPaymentRowList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: payments_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentInputRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentDetail'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /payments/{id}:
    get:
      operationId: payments_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentDetail'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /payments/{id}/reverse:
    post:
      operationId: payments_reverse_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentDetail'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /plan:
    get:
      operationId: plan_retrieve
      description: The plan of the companies that the signed-in user owns.
      tags:
      - plan
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnerPlan'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: plan_update
      description: The plan of the companies that the signed-in user owns.
      tags:
      - plan
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OwnerPlanRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnerPlan'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/card-sales:
    post:
      operationId: pos_card_sales_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CardSaleRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentOperation'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/cash-sales:
    post:
      operationId: pos_cash_sales_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CashSaleRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceiptNumber'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/operations/{id}/resolve:
    post:
      operationId: pos_operations_resolve_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pos
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentOperation'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/products:
    get:
      operationId: pos_products_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: after_id
        schema:
          type: string
          format: uuid
      - in: query
        name: updated_since
        schema:
          type: string
          format: date-time
      tags:
      - pos
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductChanges'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/receipts:
    get:
      operationId: pos_receipts_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: register_id
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      tags:
      - pos
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReceiptRowList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/receipts/{id}:
    get:
      operationId: pos_receipts_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pos
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Receipt'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/registers:
    get:
      operationId: pos_registers_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - pos
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRegisterList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: pos_registers_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterSetupRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegisterProfile'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/registers/{id}:
    put:
      operationId: pos_registers_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterSettingsRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Register'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/registers/{id}/stock:
    get:
      operationId: pos_registers_stock_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updated_since
        schema:
          type: string
          format: date-time
      tags:
      - pos
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockChanges'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/returns:
    post:
      operationId: pos_returns_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReturnRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentOperation'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/review-items:
    get:
      operationId: pos_review_items_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - pos
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewItemList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/review-items/{id}/resolve:
    post:
      operationId: pos_review_items_resolve_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pos
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/scale-settings:
    put:
      operationId: pos_scale_settings_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScaleSettingsRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScaleSettings'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/shifts:
    get:
      operationId: pos_shifts_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: is_open
        schema:
          type: boolean
          default: false
        description: Lists only open shifts.
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: register_id
        schema:
          type: string
          format: uuid
      tags:
      - pos
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedShiftRowList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: pos_shifts_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShiftOpeningRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShiftReport'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/shifts/{id}:
    get:
      operationId: pos_shifts_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pos
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShiftReport'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/shifts/{id}/cash-movements:
    post:
      operationId: pos_shifts_cash_movements_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCashMovementRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShiftReport'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pos/shifts/{id}/close:
    post:
      operationId: pos_shifts_close_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShiftClosingRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShiftReport'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /price-lists:
    get:
      operationId: price_lists_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - price-lists
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPriceListList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: price_lists_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - price-lists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriceListCreateRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /price-lists/{id}:
    get:
      operationId: price_lists_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - price-lists
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: price_lists_partial_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - price-lists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPriceListUpdateRequest'
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: price_lists_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - price-lists
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /price-lists/{id}/items:
    get:
      operationId: price_lists_items_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - price-lists
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPriceListItemList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /price-lists/{id}/items/{product_id}:
    put:
      operationId: price_lists_items_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: product_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - price-lists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriceRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: price_lists_items_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: product_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - price-lists
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products:
    get:
      operationId: products_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: barcode
        schema:
          type: string
          minLength: 1
          maxLength: 50
      - in: query
        name: category
        schema:
          type: string
          minLength: 1
          maxLength: 60
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: ids
        schema:
          type: string
          minLength: 1
        description: Comma-separated product IDs. Archived products match too.
      - in: query
        name: is_archived
        schema:
          type: boolean
      - in: query
        name: is_in_transit
        schema:
          type: boolean
      - in: query
        name: is_low_stock
        schema:
          type: boolean
      - in: query
        name: is_stock_tracked
        schema:
          type: boolean
      - in: query
        name: kind
        schema:
          enum:
          - goods
          - service
          type: string
          minLength: 1
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: price_list_id
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: warehouse_id
        schema:
          type: string
          format: uuid
      tags:
      - products
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProductList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: products_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductCreateRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products/{id}:
    get:
      operationId: products_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: products_partial_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProductUpdateRequest'
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: products_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products/{id}/stock:
    get:
      operationId: products_stock_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductStock'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products/categories:
    get:
      operationId: products_categories_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductCategories'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products/export:
    get:
      operationId: products_export_retrieve
      description: Every record, in the columns that the import reads.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /profile:
    get:
      operationId: profile_retrieve
      description: The signed-in user.
      tags:
      - profile
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: profile_partial_update
      description: The signed-in user.
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /proofs/{id}/pdf:
    get:
      operationId: proofs_pdf_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proofs
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /proofs/{id}/photo:
    get:
      operationId: proofs_photo_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proofs
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /proofs/{id}/signature:
    get:
      operationId: proofs_signature_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proofs
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /provider-credentials:
    get:
      operationId: provider_credentials_retrieve
      description: The status of the provider connection. The credentials are never
        returned.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - provider-credentials
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProviderConnection'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: provider_credentials_update
      description: Save the credentials and retry the company's queued transmissions
        at once.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - provider-credentials
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProviderCredentialsRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProviderConnection'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /received-invitations:
    get:
      operationId: received_invitations_list
      description: Open invitations to the signed-in user's email address.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - received-invitations
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReceivedInvitationList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /received-invitations/{id}/accept:
    post:
      operationId: received_invitations_accept_create
      description: Open invitations to the signed-in user's email address.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - received-invitations
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompanySummary'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /received-invitations/{id}/decline:
    post:
      operationId: received_invitations_decline_create
      description: Open invitations to the signed-in user's email address.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - received-invitations
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/aging:
    get:
      operationId: reports_aging_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: side
        schema:
          enum:
          - receivable
          - payable
          type: string
          default: receivable
          minLength: 1
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgingReport'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/aging/csv:
    get:
      operationId: reports_aging_csv_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: side
        schema:
          enum:
          - receivable
          - payable
          type: string
          default: receivable
          minLength: 1
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/e3:
    get:
      operationId: reports_e3_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/E3Report'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/e3/csv:
    get:
      operationId: reports_e3_csv_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/journal:
    get:
      operationId: reports_journal_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: classification_category
        schema:
          type: string
          maxLength: 20
      - in: query
        name: contact_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: e3_code
        schema:
          type: string
          maxLength: 20
      - in: query
        name: exemption_code
        schema:
          type: integer
          maximum: 999
          minimum: 0
      - in: query
        name: is_late
        schema:
          type: boolean
          nullable: true
      - in: query
        name: is_without_contact
        schema:
          type: boolean
          nullable: true
      - in: query
        name: is_without_product
        schema:
          type: boolean
          nullable: true
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: product_id
        schema:
          type: string
          format: uuid
      - in: query
        name: side
        schema:
          enum:
          - income
          - expense
          - none
          type: string
          minLength: 1
      - in: query
        name: tax_code
        schema:
          type: integer
          maximum: 999
          minimum: 0
      - in: query
        name: tax_kind
        schema:
          enum:
          - withholding
          - fee
          - stamp
          - digital_fee
          - other
          - deduction
          type: string
          minLength: 1
      - in: query
        name: vat_category
        schema:
          type: integer
          maximum: 999
          minimum: 0
      - in: query
        name: vat_treatment
        schema:
          enum:
          - standard
          - import
          - eu_goods
          - eu_services
          - other_reverse_charge
          type: string
          minLength: 1
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJournalDocumentList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/journal/csv:
    get:
      operationId: reports_journal_csv_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: classification_category
        schema:
          type: string
          maxLength: 20
      - in: query
        name: contact_id
        schema:
          type: string
          format: uuid
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: e3_code
        schema:
          type: string
          maxLength: 20
      - in: query
        name: exemption_code
        schema:
          type: integer
          maximum: 999
          minimum: 0
      - in: query
        name: is_late
        schema:
          type: boolean
          nullable: true
      - in: query
        name: is_without_contact
        schema:
          type: boolean
          nullable: true
      - in: query
        name: is_without_product
        schema:
          type: boolean
          nullable: true
      - in: query
        name: product_id
        schema:
          type: string
          format: uuid
      - in: query
        name: side
        schema:
          enum:
          - income
          - expense
          - none
          type: string
          minLength: 1
      - in: query
        name: tax_code
        schema:
          type: integer
          maximum: 999
          minimum: 0
      - in: query
        name: tax_kind
        schema:
          enum:
          - withholding
          - fee
          - stamp
          - digital_fee
          - other
          - deduction
          type: string
          minLength: 1
      - in: query
        name: vat_category
        schema:
          type: integer
          maximum: 999
          minimum: 0
      - in: query
        name: vat_treatment
        schema:
          enum:
          - standard
          - import
          - eu_goods
          - eu_services
          - other_reverse_charge
          type: string
          minLength: 1
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/journal/totals:
    get:
      operationId: reports_journal_totals_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: classification_category
        schema:
          type: string
          maxLength: 20
      - in: query
        name: contact_id
        schema:
          type: string
          format: uuid
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: e3_code
        schema:
          type: string
          maxLength: 20
      - in: query
        name: exemption_code
        schema:
          type: integer
          maximum: 999
          minimum: 0
      - in: query
        name: is_late
        schema:
          type: boolean
          nullable: true
      - in: query
        name: is_without_contact
        schema:
          type: boolean
          nullable: true
      - in: query
        name: is_without_product
        schema:
          type: boolean
          nullable: true
      - in: query
        name: product_id
        schema:
          type: string
          format: uuid
      - in: query
        name: side
        schema:
          enum:
          - income
          - expense
          - none
          type: string
          minLength: 1
      - in: query
        name: tax_code
        schema:
          type: integer
          maximum: 999
          minimum: 0
      - in: query
        name: tax_kind
        schema:
          enum:
          - withholding
          - fee
          - stamp
          - digital_fee
          - other
          - deduction
          type: string
          minLength: 1
      - in: query
        name: vat_category
        schema:
          type: integer
          maximum: 999
          minimum: 0
      - in: query
        name: vat_treatment
        schema:
          enum:
          - standard
          - import
          - eu_goods
          - eu_services
          - other_reverse_charge
          type: string
          minLength: 1
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JournalTotals'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/sales:
    get:
      operationId: reports_sales_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: group_by
        schema:
          enum:
          - day
          - month
          - product
          - customer
          type: string
          default: day
          minLength: 1
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SalesReport'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/sales/csv:
    get:
      operationId: reports_sales_csv_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: group_by
        schema:
          enum:
          - day
          - month
          - product
          - customer
          type: string
          default: day
          minLength: 1
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/stock:
    get:
      operationId: reports_stock_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockReport'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/stock/csv:
    get:
      operationId: reports_stock_csv_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/taxes:
    get:
      operationId: reports_taxes_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaxReport'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/taxes/csv:
    get:
      operationId: reports_taxes_csv_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/vat:
    get:
      operationId: reports_vat_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VatReport'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/vat/csv:
    get:
      operationId: reports_vat_csv_retrieve
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /series:
    get:
      operationId: series_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - series
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSeriesList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: series_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - series
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SeriesInputRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Series'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /series/{id}:
    patch:
      operationId: series_partial_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - series
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSeriesChangesRequest'
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Series'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sessions:
    get:
      operationId: sessions_list
      description: The user's signed-in devices.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - sessions
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSessionList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sessions/{id}:
    delete:
      operationId: sessions_destroy
      description: The user's signed-in devices.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /stock-movements:
    get:
      operationId: stock_movements_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: product_id
        schema:
          type: string
          format: uuid
      - in: query
        name: warehouse_id
        schema:
          type: string
          format: uuid
      tags:
      - stock-movements
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStockMovementList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: stock_movements_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stock-movements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockOperationRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /tax-records:
    get:
      operationId: tax_records_retrieve
      description: Every numbered document, transmitted or not, with the last number
        of its series.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tax-records
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /transmissions:
    get:
      operationId: transmissions_list
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - transmissions
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUnsettledTransmissionList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /transmissions/retry:
    post:
      operationId: transmissions_retry_create
      description: Make every queued operation due now. A rejected document must be
        corrected instead.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transmissions
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /warehouses:
    get:
      operationId: warehouses_list
      description: The default warehouse is first. Archived warehouses are included.
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - warehouses
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWarehouseList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: warehouses_create
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - warehouses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WarehouseCreateRequest'
        required: true
      security:
      - memberBearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Warehouse'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /warehouses/{id}:
    patch:
      operationId: warehouses_partial_update
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - warehouses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWarehouseUpdateRequest'
      security:
      - memberBearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Warehouse'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: warehouses_destroy
      parameters:
      - in: header
        name: X-Company-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - warehouses
      security:
      - memberBearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    AccountDeletionRequest:
      type: object
      properties:
        confirmation:
          type: string
          minLength: 1
          description: The account's email address.
          maxLength: 254
      required:
      - confirmation
    Address:
      type: object
      description: A postal address.
      properties:
        street:
          type: string
          default: ''
          maxLength: 150
        number:
          type: string
          default: ''
          maxLength: 20
        postal_code:
          type: string
          default: ''
          maxLength: 20
        city:
          type: string
          default: ''
          maxLength: 100
      required:
      - city
      - number
      - postal_code
      - street
    AddressRequest:
      type: object
      description: A postal address.
      properties:
        street:
          type: string
          default: ''
          maxLength: 150
        number:
          type: string
          default: ''
          maxLength: 20
        postal_code:
          type: string
          default: ''
          maxLength: 20
        city:
          type: string
          default: ''
          maxLength: 100
    AgingAmounts:
      type: object
      properties:
        not_due_cents:
          type: integer
        days_1_30_cents:
          type: integer
        days_31_60_cents:
          type: integer
        days_61_90_cents:
          type: integer
        over_90_cents:
          type: integer
        unallocated_cents:
          type: integer
        total_cents:
          type: integer
      required:
      - days_1_30_cents
      - days_31_60_cents
      - days_61_90_cents
      - not_due_cents
      - over_90_cents
      - total_cents
      - unallocated_cents
    AgingReport:
      type: object
      properties:
        totals:
          $ref: '#/components/schemas/AgingAmounts'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/AgingRow'
        is_truncated:
          type: boolean
      required:
      - is_truncated
      - rows
      - totals
    AgingRow:
      type: object
      properties:
        not_due_cents:
          type: integer
        days_1_30_cents:
          type: integer
        days_31_60_cents:
          type: integer
        days_61_90_cents:
          type: integer
        over_90_cents:
          type: integer
        unallocated_cents:
          type: integer
        total_cents:
          type: integer
        contact_id:
          type: string
          format: uuid
        contact_name:
          type: string
      required:
      - contact_id
      - contact_name
      - days_1_30_cents
      - days_31_60_cents
      - days_61_90_cents
      - not_due_cents
      - over_90_cents
      - total_cents
      - unallocated_cents
    AllocateRequest:
      type: object
      properties:
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/AllocationInputRequest'
          maxItems: 500
      required:
      - allocations
    Allocation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        amount_cents:
          type: integer
        entry:
          allOf:
          - $ref: '#/components/schemas/LedgerEntry'
          description: The other entry of the allocation.
      required:
      - amount_cents
      - entry
      - id
    AllocationInputRequest:
      type: object
      properties:
        entry_id:
          type: string
          format: uuid
        amount_cents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
      required:
      - amount_cents
      - entry_id
    AnswerStatus:
      enum:
      - answered
      - unavailable
      - no_data
      - needs_choice
      - record_missing
      - forbidden
      - unsupported
      type: string
    AssistantArguments:
      type: object
      description: An argument that the question did not name is null.
      properties:
        date_from:
          type: string
          format: date
          nullable: true
        date_to:
          type: string
          format: date
          nullable: true
        contact_name:
          type: string
          nullable: true
        product_code:
          type: string
          nullable: true
        product_name:
          type: string
          nullable: true
      required:
      - contact_name
      - date_from
      - date_to
      - product_code
      - product_name
    AssistantFact:
      type: object
      properties:
        label:
          type: string
        value:
          type: string
        amount_cents:
          type: integer
          nullable: true
      required:
      - amount_cents
      - label
      - value
    AssistantLink:
      type: object
      properties:
        label:
          type: string
        path:
          type: string
      required:
      - label
      - path
    AssistantMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        question:
          type: string
        selected_records:
          type: array
          items:
            $ref: '#/components/schemas/AssistantRecord'
        status:
          $ref: '#/components/schemas/AnswerStatus'
        text:
          type: string
        query:
          $ref: '#/components/schemas/AssistantQuery'
        arguments:
          $ref: '#/components/schemas/AssistantArguments'
        subject:
          type: string
        facts:
          type: array
          items:
            $ref: '#/components/schemas/AssistantFact'
        link:
          allOf:
          - $ref: '#/components/schemas/AssistantLink'
          nullable: true
        choices:
          type: array
          items:
            $ref: '#/components/schemas/AssistantRecord'
      required:
      - arguments
      - choices
      - created_at
      - facts
      - id
      - link
      - query
      - question
      - selected_records
      - status
      - subject
      - text
    AssistantQuery:
      enum:
      - contact_balance
      - sales_for_period
      - stock_level
      - receivables
      - vat_for_period
      - top_products
      - top_customers
      - pending_transmissions
      - own_deliveries
      - unsupported
      type: string
    AssistantQuestionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 500
        record_ids:
          type: array
          items:
            type: string
            format: uuid
          description: The records picked among the choices of earlier answers to
            the same text.
          maxItems: 2
      required:
      - text
    AssistantRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          description: '"contact", "supplier" or "product".'
        name:
          type: string
        code:
          type: string
          description: A product's code or a contact's tax ID.
      required:
      - code
      - id
      - kind
      - name
    AuditEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        user_name:
          type: string
          readOnly: true
          nullable: true
          description: Null for an action of the server; empty for a deleted account.
        action:
          type: string
          readOnly: true
        resource_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        label:
          type: string
          readOnly: true
        details:
          type: object
          additionalProperties: {}
          readOnly: true
      required:
      - action
      - created_at
      - details
      - id
      - label
      - resource_id
      - user_name
    BankAccount:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        iban:
          type: string
        opening_balance_cents:
          type: integer
        is_printed:
          type: boolean
        is_archived:
          type: boolean
        balance_cents:
          type: integer
        last_movement_date:
          type: string
          format: date
          nullable: true
        pending_count:
          type: integer
          description: Movements that are neither fully matched nor ignored.
      required:
      - balance_cents
      - iban
      - id
      - is_archived
      - is_printed
      - last_movement_date
      - name
      - opening_balance_cents
      - pending_count
    BankAccountInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        iban:
          type: string
          minLength: 1
          maxLength: 60
        opening_balance_cents:
          type: integer
          maximum: 99999999999
          minimum: -99999999999
          format: int64
        is_printed:
          type: boolean
          description: Whether PDFs and reminders show the IBAN.
        is_archived:
          type: boolean
        id:
          type: string
          format: uuid
      required:
      - iban
      - name
    BankLayout:
      enum:
      - alpha
      - national
      - eurobank
      - piraeus
      type: string
    BankMatch:
      type: object
      properties:
        payment:
          $ref: '#/components/schemas/Payment'
        created_payment:
          type: boolean
          description: True when unmatching reverses the payment.
      required:
      - created_payment
      - payment
    BankMatchInputRequest:
      type: object
      properties:
        payment_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/AllocationInputRequest'
          maxItems: 500
        remainder_contact_id:
          type: string
          format: uuid
          description: Receives the rest of the movement as an unallocated payment.
        expected_remaining_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
          description: The match is refused if this is out of date.
    BankMovement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        account_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        amount_cents:
          type: integer
          description: Positive for money in.
        description:
          type: string
        counterparty_name:
          type: string
        reference:
          type: string
        import_id:
          type: string
          format: uuid
          nullable: true
        status:
          $ref: '#/components/schemas/BankMovementStatus'
        remaining_cents:
          type: integer
        matches:
          type: array
          items:
            $ref: '#/components/schemas/BankMatch'
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/MatchSuggestion'
          description: Best first. A list gives at most one a movement.
      required:
      - account_id
      - amount_cents
      - counterparty_name
      - date
      - description
      - id
      - import_id
      - matches
      - reference
      - remaining_cents
      - status
      - suggestions
    BankMovementInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        account_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        amount_cents:
          type: integer
          maximum: 99999999999
          minimum: -99999999999
          format: int64
        description:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - account_id
      - amount_cents
      - date
      - description
    BankMovementStatus:
      enum:
      - unmatched
      - partly_matched
      - matched
      - ignored
      type: string
    BasketLineRequest:
      type: object
      description: The price and the discount include VAT, and are those that the
        customer was charged.
      properties:
        product_id:
          type: string
          format: uuid
          nullable: true
        description:
          type: string
          minLength: 1
          maxLength: 300
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
        unit:
          $ref: '#/components/schemas/ProductUnit'
        unit_price_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        discount_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
          default: 0
        vat_category:
          type: integer
          maximum: 10
          minimum: 1
        exemption_code:
          type: integer
          maximum: 31
          minimum: 1
          nullable: true
      required:
      - description
      - quantity
      - unit_price_cents
      - vat_category
    CancellationMethod:
      enum:
      - void
      - credit
      - provider
      type: string
    CardSaleRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        register_id:
          type: string
          format: uuid
        document_type:
          $ref: '#/components/schemas/ReceiptType'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/BasketLineRequest'
          maxItems: 1000
          minItems: 1
        tendered_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
          nullable: true
        method:
          $ref: '#/components/schemas/ElectronicMethod'
        amount_cents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
          description: The rest of the total is paid in cash.
        approval_code:
          type: string
          default: ''
          description: Records a payment that was already taken.
          maxLength: 100
      required:
      - amount_cents
      - document_type
      - id
      - lines
      - method
      - register_id
    Carrier:
      type: object
      description: A member that notes can be assigned to. `id` is the membership's.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
      required:
      - id
      - name
      - role
    CashMovement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        amount_cents:
          type: integer
        note:
          type: string
      required:
      - amount_cents
      - created_at
      - id
      - note
    CashSaleRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        register_id:
          type: string
          format: uuid
        document_type:
          $ref: '#/components/schemas/ReceiptType'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/BasketLineRequest'
          maxItems: 1000
          minItems: 1
        tendered_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
          nullable: true
        number:
          type: integer
          maximum: 999999999
          minimum: 1
        sold_at:
          type: string
          format: date-time
        is_offline:
          type: boolean
          default: false
          description: The customer has left, so stock cannot refuse it.
      required:
      - document_type
      - id
      - lines
      - number
      - register_id
      - sold_at
    CellError:
      type: object
      properties:
        row_number:
          type: integer
        column_key:
          type: string
          nullable: true
        code:
          type: string
        value:
          type: string
      required:
      - code
      - column_key
      - row_number
      - value
    Company:
      type: object
      description: A company, as the member in the request sees it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        tax_id:
          type: string
          readOnly: true
        name:
          type: string
          readOnly: true
        tax_office:
          type: string
          readOnly: true
        address:
          allOf:
          - $ref: '#/components/schemas/Address'
          readOnly: true
        activity:
          type: string
          readOnly: true
        registry_number:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        email:
          type: string
          readOnly: true
        logo_version:
          type: string
          nullable: true
          description: Changes with each upload. It is null when the company has no
            logo.
          readOnly: true
        vat_regime:
          allOf:
          - $ref: '#/components/schemas/VatRegime'
          readOnly: true
        vat_period:
          allOf:
          - $ref: '#/components/schemas/VatPeriod'
          readOnly: true
        allow_negative_stock:
          type: boolean
          readOnly: true
        lock_date:
          type: string
          format: date
          readOnly: true
          nullable: true
        plan:
          allOf:
          - $ref: '#/components/schemas/Plan'
          readOnly: true
        provider_status:
          allOf:
          - $ref: '#/components/schemas/ProviderStatus'
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        is_owner:
          type: boolean
          readOnly: true
      required:
      - activity
      - address
      - allow_negative_stock
      - email
      - id
      - is_owner
      - lock_date
      - logo_version
      - name
      - phone
      - plan
      - provider_status
      - registry_number
      - role
      - tax_id
      - tax_office
      - vat_period
      - vat_regime
    CompanyAddressRequest:
      type: object
      description: The registered address, which every document prints.
      properties:
        street:
          type: string
          minLength: 1
          maxLength: 150
        number:
          type: string
          default: ''
          maxLength: 20
        postal_code:
          type: string
          minLength: 1
          pattern: ^[0-9]{3} ?[0-9]{2}$
        city:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - city
      - postal_code
      - street
    CompanyExport:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ExportStatus'
          readOnly: true
        progress_percent:
          type: integer
          readOnly: true
        size_bytes:
          type: integer
          readOnly: true
      required:
      - created_at
      - id
      - progress_percent
      - size_bytes
      - status
    CompanyOverview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        tax_id:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        lock_date:
          type: string
          format: date
          nullable: true
        transmissions:
          $ref: '#/components/schemas/TransmissionCounts'
        vat_payable_cents:
          type: integer
      required:
      - id
      - lock_date
      - name
      - role
      - tax_id
      - transmissions
      - vat_payable_cents
    CompanySummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        tax_id:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        is_owner:
          type: boolean
      required:
      - id
      - is_owner
      - name
      - role
      - tax_id
    Contact:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ContactKind'
        name:
          type: string
        tax_id:
          type: string
        tax_office:
          type: string
        activity:
          type: string
        country:
          type: string
        branch_number:
          type: integer
        address:
          $ref: '#/components/schemas/Address'
        email:
          type: string
        phone:
          type: string
        payment_terms_days:
          type: integer
        price_list_id:
          type: string
          format: uuid
          nullable: true
        notes:
          type: string
        balance_cents:
          type: integer
          description: Positive when the contact owes the company.
        is_archived:
          type: boolean
      required:
      - activity
      - address
      - balance_cents
      - branch_number
      - country
      - email
      - id
      - is_archived
      - kind
      - name
      - notes
      - payment_terms_days
      - phone
      - price_list_id
      - tax_id
      - tax_office
    ContactCreateRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ContactKind'
        name:
          type: string
          minLength: 1
          maxLength: 200
        tax_id:
          type: string
          nullable: true
          maxLength: 30
        tax_office:
          type: string
          maxLength: 100
        activity:
          type: string
          maxLength: 200
        country:
          type: string
          minLength: 2
          description: ISO 3166; GR by default.
          maxLength: 2
        branch_number:
          type: integer
          maximum: 9999
          minimum: 0
        address:
          $ref: '#/components/schemas/AddressRequest'
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        payment_terms_days:
          type: integer
          maximum: 730
          minimum: 0
        price_list_id:
          type: string
          format: uuid
          nullable: true
        notes:
          type: string
          maxLength: 1000
        balance_cents:
          type: integer
          maximum: 99999999999
          minimum: -99999999999
          format: int64
          description: Posts the difference from the current balance, as an opening
            balance or a correction.
        is_archived:
          type: boolean
        id:
          type: string
          format: uuid
      required:
      - name
    ContactKind:
      enum:
      - customer
      - supplier
      - both
      type: string
    Dashboard:
      type: object
      properties:
        daily_sales:
          type: array
          items:
            $ref: '#/components/schemas/DaySales'
        today_sales:
          $ref: '#/components/schemas/DaySales'
        week_ago_sales:
          $ref: '#/components/schemas/DaySales'
        receivables:
          $ref: '#/components/schemas/ReceivableTotals'
        vat_regime:
          $ref: '#/components/schemas/VatRegime'
        vat_period:
          $ref: '#/components/schemas/VatPeriod'
        vat_payable_cents:
          type: integer
        provider_status:
          $ref: '#/components/schemas/ProviderStatus'
        transmissions:
          $ref: '#/components/schemas/TransmissionCounts'
        first_failure:
          allOf:
          - $ref: '#/components/schemas/UnsettledTransmission'
          nullable: true
        low_stock:
          $ref: '#/components/schemas/LowStockSummary'
        pos_review_count:
          type: integer
        delivery_review_count:
          type: integer
        setup:
          $ref: '#/components/schemas/SetupProgress'
      required:
      - daily_sales
      - delivery_review_count
      - first_failure
      - low_stock
      - pos_review_count
      - provider_status
      - receivables
      - setup
      - today_sales
      - transmissions
      - vat_payable_cents
      - vat_period
      - vat_regime
      - week_ago_sales
    DaySales:
      type: object
      properties:
        net_cents:
          type: integer
        vat_cents:
          type: integer
        gross_cents:
          type: integer
        date:
          type: string
          format: date
      required:
      - date
      - gross_cents
      - net_cents
      - vat_cents
    DecimalMark:
      enum:
      - comma
      - dot
      type: string
    DeletionPreview:
      type: object
      properties:
        companies:
          type: array
          items:
            $ref: '#/components/schemas/OwnedCompany'
      required:
      - companies
    DeliveryStatus:
      enum:
      - draft
      - pending
      - in_transit
      - delivered
      - refused
      - cancelled
      - received
      type: string
    Document:
      type: object
      description: A row of a list. It reads a `Document`, or a dictionary of these
        fields.
      properties:
        id:
          type: string
          format: uuid
        document_type:
          type: string
        status:
          $ref: '#/components/schemas/DocumentStatus'
        origin:
          $ref: '#/components/schemas/DocumentOrigin'
        is_void:
          type: boolean
        is_self_billing:
          type: boolean
        has_shipment:
          type: boolean
        series_code:
          type: string
        number:
          type: integer
          nullable: true
        external_number:
          type: string
        issue_date:
          type: string
          format: date
        listed_at:
          type: string
          format: date-time
        contact_id:
          type: string
          format: uuid
          nullable: true
        counterparty_name:
          type: string
        sign:
          type: integer
          description: -1 on a credit, otherwise 1. The amounts are never negative.
        net_cents:
          type: integer
        gross_cents:
          type: integer
        series_id:
          type: string
          format: uuid
          nullable: true
        issued_at:
          type: string
          format: date-time
          nullable: true
        due_date:
          type: string
          format: date
          nullable: true
        counterparty:
          allOf:
          - $ref: '#/components/schemas/DocumentParty'
          nullable: true
        related_document_id:
          type: string
          format: uuid
          nullable: true
        original_type:
          type: string
          nullable: true
          description: The type of the related document.
        warehouse_id:
          type: string
          format: uuid
          nullable: true
        payment_method:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PaymentMethod'
          - $ref: '#/components/schemas/NullEnum'
        notes:
          type: string
        table_number:
          type: string
        goods_returned:
          type: boolean
        cancels_original:
          type: boolean
        side:
          $ref: '#/components/schemas/DocumentSide'
        prices_include_vat:
          type: boolean
        vat_cents:
          type: integer
        mark:
          type: string
          nullable: true
        uid:
          type: string
          nullable: true
        qr_url:
          type: string
          nullable: true
        download_url:
          type: string
          nullable: true
        cancellation_mark:
          type: string
          nullable: true
        transmission_failure:
          type: integer
          nullable: true
        error_code:
          type: string
          nullable: true
        error_message:
          type: string
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/DocumentLine'
        other_taxes:
          type: array
          items:
            $ref: '#/components/schemas/DocumentTax'
        payments:
          type: array
          items:
            $ref: '#/components/schemas/DocumentPayment'
        shipment:
          allOf:
          - $ref: '#/components/schemas/Shipment'
          nullable: true
        actions:
          type: array
          items:
            $ref: '#/components/schemas/DocumentAction'
        cancellation_method:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/CancellationMethod'
          - $ref: '#/components/schemas/NullEnum'
        is_cancellation_pending:
          type: boolean
        supplementary_type:
          type: string
          nullable: true
        settlement:
          allOf:
          - $ref: '#/components/schemas/DocumentSettlement'
          nullable: true
        transmission:
          allOf:
          - $ref: '#/components/schemas/DocumentTransmission'
          nullable: true
          description: The operation that is still open.
        linked_documents:
          type: array
          items:
            $ref: '#/components/schemas/LinkedDocument'
        history:
          type: array
          items:
            $ref: '#/components/schemas/DocumentEvent'
      required:
      - actions
      - cancellation_mark
      - cancellation_method
      - cancels_original
      - contact_id
      - counterparty
      - counterparty_name
      - document_type
      - download_url
      - due_date
      - error_code
      - error_message
      - external_number
      - goods_returned
      - gross_cents
      - has_shipment
      - history
      - id
      - is_cancellation_pending
      - is_self_billing
      - is_void
      - issue_date
      - issued_at
      - lines
      - linked_documents
      - listed_at
      - mark
      - net_cents
      - notes
      - number
      - origin
      - original_type
      - other_taxes
      - payment_method
      - payments
      - prices_include_vat
      - qr_url
      - related_document_id
      - series_code
      - series_id
      - settlement
      - shipment
      - side
      - sign
      - status
      - supplementary_type
      - table_number
      - transmission
      - transmission_failure
      - uid
      - vat_cents
      - warehouse_id
    DocumentAction:
      enum:
      - edit
      - delete
      - issue
      - retry
      - retry_now
      - resolve
      - cancel
      - credit
      - supplement
      - convert
      - duplicate
      - record_payment
      - email
      type: string
    DocumentAddressRequest:
      type: object
      properties:
        street:
          type: string
          default: ''
          maxLength: 150
        number:
          type: string
          default: ''
          maxLength: 20
        postal_code:
          type: string
          default: ''
          maxLength: 20
        city:
          type: string
          default: ''
          maxLength: 100
    DocumentCancellationRequest:
      type: object
      properties:
        refund_method:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PaymentMethod'
          - $ref: '#/components/schemas/NullEnum'
    DocumentConversionRequest:
      type: object
      description: Without `lines`, all that remains is converted.
      properties:
        id:
          type: string
          format: uuid
          nullable: true
        document_type:
          type: string
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LineQuantityRequest'
      required:
      - document_type
    DocumentCreditRequest:
      type: object
      description: With neither `lines` nor `rebates`, all that remains is credited.
      properties:
        id:
          type: string
          format: uuid
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LineQuantityRequest'
        rebates:
          type: array
          items:
            $ref: '#/components/schemas/LineRebateRequest'
        goods_returned:
          type: boolean
          nullable: true
        payment_method:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PaymentMethod'
          - $ref: '#/components/schemas/NullEnum'
        external_number:
          type: string
          maxLength: 50
        issue_date:
          type: string
          format: date
          nullable: true
          description: Of a supplier's credit only.
        notes:
          type: string
          maxLength: 2000
    DocumentDuplicationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          nullable: true
    DocumentEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/DocumentEventKind'
        created_at:
          type: string
          format: date-time
        user_name:
          type: string
          nullable: true
        message:
          type: string
      required:
      - created_at
      - id
      - kind
      - message
      - user_name
    DocumentEventKind:
      enum:
      - issued
      - registered
      - renumbered
      - transmitted
      - rejected
      - corrected
      - resubmitted
      - review_required
      - outcome_resolved
      - cancellation_requested
      - cancellation_refused
      - cancelled
      - emailed
      type: string
    DocumentInputRequest:
      type: object
      description: A whole document. An omitted field takes the default that the editor
        would propose.
      properties:
        document_type:
          type: string
        series_id:
          type: string
          format: uuid
          nullable: true
        contact_id:
          type: string
          format: uuid
          nullable: true
        related_document_id:
          type: string
          format: uuid
          nullable: true
        warehouse_id:
          type: string
          format: uuid
          nullable: true
        issue_date:
          type: string
          format: date
          nullable: true
          description: Of a recorded purchase only.
        external_number:
          type: string
          maxLength: 50
        due_date:
          type: string
          format: date
          nullable: true
        payment_method:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PaymentMethod'
          - $ref: '#/components/schemas/NullEnum'
        notes:
          type: string
          maxLength: 2000
        table_number:
          type: string
          maxLength: 50
        is_self_billing:
          type: boolean
        goods_returned:
          type: boolean
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LineInputRequest'
        other_taxes:
          type: array
          items:
            $ref: '#/components/schemas/OtherTaxInputRequest'
        shipment:
          allOf:
          - $ref: '#/components/schemas/ShipmentInputRequest'
          nullable: true
        id:
          type: string
          format: uuid
          nullable: true
      required:
      - document_type
    DocumentLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        product_id:
          type: string
          format: uuid
          nullable: true
        product_code:
          type: string
        description:
          type: string
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
        unit:
          $ref: '#/components/schemas/ProductUnit'
        unit_name:
          type: string
        unit_price_cents:
          type: integer
        discount_cents:
          type: integer
        discount_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
          nullable: true
        vat_category:
          type: integer
        exemption_code:
          type: integer
          nullable: true
        classification_category:
          type: string
        e3_code:
          type: string
        net_cents:
          type: integer
        vat_cents:
          type: integer
        source_line_id:
          type: string
          format: uuid
          nullable: true
        link:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/LineLink'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - classification_category
      - description
      - discount_cents
      - discount_percent
      - e3_code
      - exemption_code
      - id
      - link
      - net_cents
      - product_code
      - product_id
      - quantity
      - source_line_id
      - unit
      - unit_name
      - unit_price_cents
      - vat_category
      - vat_cents
    DocumentOrigin:
      enum:
      - editor
      - pos
      - previous_program
      type: string
    DocumentParty:
      type: object
      properties:
        name:
          type: string
        tax_id:
          type: string
        country:
          type: string
        tax_office:
          type: string
        email:
          type: string
        address:
          $ref: '#/components/schemas/DocumentPartyAddress'
      required:
      - address
      - country
      - email
      - name
      - tax_id
      - tax_office
    DocumentPartyAddress:
      type: object
      properties:
        street:
          type: string
        number:
          type: string
        postal_code:
          type: string
        city:
          type: string
      required:
      - city
      - number
      - postal_code
      - street
    DocumentPayment:
      type: object
      properties:
        method:
          $ref: '#/components/schemas/PaymentMethod'
        amount_cents:
          type: integer
        reference:
          type: string
      required:
      - amount_cents
      - method
      - reference
    DocumentRelation:
      enum:
      - source
      - follower
      type: string
    DocumentRemainder:
      type: object
      properties:
        document:
          $ref: '#/components/schemas/DocumentRow'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/RemainingLine'
        other_taxes:
          type: array
          items:
            $ref: '#/components/schemas/RemainingTax'
        payment_method:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PaymentMethod'
          - $ref: '#/components/schemas/NullEnum'
        credit_type:
          type: string
          nullable: true
        conversion_types:
          type: array
          items:
            type: string
        combinable_documents:
          type: array
          items:
            $ref: '#/components/schemas/RemainingDocument'
      required:
      - combinable_documents
      - conversion_types
      - credit_type
      - document
      - lines
      - other_taxes
      - payment_method
    DocumentResolutionRequest:
      type: object
      properties:
        mark:
          type: string
          nullable: true
          minLength: 1
          description: Null confirms that the provider has no such document.
          pattern: ^[1-9][0-9]{11,17}$
      required:
      - mark
    DocumentRow:
      type: object
      description: A row of a list. It reads a `Document`, or a dictionary of these
        fields.
      properties:
        id:
          type: string
          format: uuid
        document_type:
          type: string
        status:
          $ref: '#/components/schemas/DocumentStatus'
        origin:
          $ref: '#/components/schemas/DocumentOrigin'
        is_void:
          type: boolean
        is_self_billing:
          type: boolean
        has_shipment:
          type: boolean
        series_code:
          type: string
        number:
          type: integer
          nullable: true
        external_number:
          type: string
        issue_date:
          type: string
          format: date
        listed_at:
          type: string
          format: date-time
        contact_id:
          type: string
          format: uuid
          nullable: true
        counterparty_name:
          type: string
        sign:
          type: integer
          description: -1 on a credit, otherwise 1. The amounts are never negative.
        net_cents:
          type: integer
        gross_cents:
          type: integer
      required:
      - contact_id
      - counterparty_name
      - document_type
      - external_number
      - gross_cents
      - has_shipment
      - id
      - is_self_billing
      - is_void
      - issue_date
      - listed_at
      - net_cents
      - number
      - origin
      - series_code
      - sign
      - status
    DocumentSettlement:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/SettlementStatus'
        total_cents:
          type: integer
        open_cents:
          type: integer
        due_date:
          type: string
          format: date
      required:
      - due_date
      - open_cents
      - status
      - total_cents
    DocumentSide:
      enum:
      - income
      - expense
      - none
      type: string
    DocumentStatus:
      enum:
      - draft
      - issued
      - queued
      - transmitted
      - failed
      - cancelled
      type: string
    DocumentTax:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/OtherTaxKind'
        code:
          type: integer
          nullable: true
        base_cents:
          type: integer
        has_custom_base:
          type: boolean
        unit_count:
          type: integer
        amount_cents:
          type: integer
      required:
      - amount_cents
      - base_cents
      - code
      - has_custom_base
      - kind
      - unit_count
    DocumentTransmission:
      type: object
      properties:
        operation:
          $ref: '#/components/schemas/TransmissionOperation'
        status:
          $ref: '#/components/schemas/TransmissionStatus'
        attempt_count:
          type: integer
        next_attempt_at:
          type: string
          format: date-time
        error_code:
          type: string
          description: Empty, credentials_missing, credentials_refused, unavailable,
            or the provider's code.
        error_message:
          type: string
      required:
      - attempt_count
      - error_code
      - error_message
      - next_attempt_at
      - operation
      - status
    E3Report:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/E3Row'
      required:
      - rows
    E3Row:
      type: object
      properties:
        side:
          $ref: '#/components/schemas/DocumentSide'
        e3_code:
          type: string
        classification_category:
          type: string
        net_cents:
          type: integer
      required:
      - classification_category
      - e3_code
      - net_cents
      - side
    ElectronicMethod:
      enum:
      - card
      - iris
      type: string
    EmailRequestRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        message:
          type: string
          default: ''
          maxLength: 2000
      required:
      - email
    EntryKind:
      enum:
      - opening_balance
      - correction
      - document
      - payment
      - payment_reversal
      - void
      type: string
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
        params:
          type: object
          additionalProperties: {}
      required:
      - attr
      - code
      - detail
      - params
    ErrorResponse:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ErrorType'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/Error'
      required:
      - errors
      - type
    ErrorType:
      enum:
      - validation_error
      - client_error
      - server_error
      type: string
    ExportStatus:
      enum:
      - queued
      - running
      - completed
      - failed
      type: string
    GroupQr:
      type: object
      properties:
        url:
          type: string
          nullable: true
        expires_at:
          type: string
          format: date-time
          nullable: true
        obstacle:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/GroupQrObstacle'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - expires_at
      - obstacle
      - url
    GroupQrObstacle:
      enum:
      - mark_pending
      - provider_unavailable
      type: string
    Health:
      type: object
      properties:
        server_time:
          type: string
          format: date-time
      required:
      - server_time
    ImportAction:
      enum:
      - create
      - update
      - unchanged
      type: string
    ImportJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_count:
          type: integer
        updated_count:
          type: integer
        unchanged_count:
          type: integer
        status:
          $ref: '#/components/schemas/ImportStatus'
        progress_percent:
          type: integer
          readOnly: true
        error_code:
          type: string
        error_params:
          type: object
          additionalProperties: {}
      required:
      - created_count
      - error_code
      - error_params
      - id
      - progress_percent
      - status
      - unchanged_count
      - updated_count
    ImportKind:
      enum:
      - contacts
      - products
      type: string
    ImportOptionsRequest:
      type: object
      properties:
        mapping:
          type: object
          additionalProperties:
            type: integer
            maximum: 99
            minimum: 0
          nullable: true
          description: The source column index of each column key. Detected when absent.
        header_row_number:
          type: integer
          maximum: 1048576
          minimum: 0
          nullable: true
          description: 0 for a file with no header. Detected when absent.
        decimal_mark:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/DecimalMark'
          - $ref: '#/components/schemas/NullEnum'
        contact_kind:
          allOf:
          - $ref: '#/components/schemas/ContactKind'
          description: For a row that names no kind; customer by default.
        warehouse_id:
          type: string
          format: uuid
          nullable: true
    ImportPreview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_count:
          type: integer
        updated_count:
          type: integer
        unchanged_count:
          type: integer
        table:
          $ref: '#/components/schemas/TablePreview'
        ignored_opening_value_count:
          type: integer
          description: Rows whose balance or stock is ignored because their record
            already has entries or movements.
        samples:
          type: array
          items:
            $ref: '#/components/schemas/ImportSample'
      required:
      - created_count
      - id
      - ignored_opening_value_count
      - samples
      - table
      - unchanged_count
      - updated_count
    ImportSample:
      type: object
      properties:
        row_number:
          type: integer
        action:
          $ref: '#/components/schemas/ImportAction'
        name:
          type: string
        code:
          type: string
          description: A contact's tax ID or a product's code.
        amount_cents:
          type: integer
          nullable: true
          description: The opening balance or the retail price.
        vat_category:
          type: integer
          nullable: true
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
          nullable: true
          description: The opening stock.
      required:
      - action
      - amount_cents
      - code
      - name
      - quantity
      - row_number
      - vat_category
    ImportStatus:
      enum:
      - uploaded
      - queued
      - succeeded
      - failed
      type: string
    ImportUploadRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ImportKind'
        file:
          type: string
          format: binary
      required:
      - file
      - kind
    Invitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          maxLength: 254
        role:
          $ref: '#/components/schemas/Role'
        expires_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - email
      - expires_at
      - id
      - role
    InvitationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          $ref: '#/components/schemas/Role'
      required:
      - email
      - role
    JournalDocument:
      type: object
      description: The amounts are signed, and cover only the lines that match the
        filters.
      properties:
        id:
          type: string
          format: uuid
        document_type:
          type: string
        series_code:
          type: string
        number:
          type: integer
        external_number:
          type: string
        issue_date:
          type: string
          format: date
        counterparty_name:
          type: string
        status:
          $ref: '#/components/schemas/DocumentStatus'
        side:
          $ref: '#/components/schemas/DocumentSide'
        net_cents:
          type: integer
        vat_cents:
          type: integer
      required:
      - counterparty_name
      - document_type
      - external_number
      - id
      - issue_date
      - net_cents
      - number
      - series_code
      - side
      - status
      - vat_cents
    JournalTotals:
      type: object
      properties:
        income:
          $ref: '#/components/schemas/ReportAmounts'
        expense:
          $ref: '#/components/schemas/ReportAmounts'
      required:
      - expense
      - income
    LedgerEntry:
      type: object
      description: A positive amount means that the contact owes the company.
      properties:
        id:
          type: string
          format: uuid
        contact_id:
          type: string
          format: uuid
          nullable: true
        contact_name:
          type: string
          nullable: true
        kind:
          $ref: '#/components/schemas/EntryKind'
        side:
          $ref: '#/components/schemas/Side'
        date:
          type: string
          format: date
        due_date:
          type: string
          format: date
        amount_cents:
          type: integer
        open_cents:
          type: integer
        status:
          allOf:
          - $ref: '#/components/schemas/SettlementStatus'
          readOnly: true
        document_id:
          type: string
          format: uuid
          nullable: true
        label:
          type: string
        description:
          type: string
        payment_id:
          type: string
          format: uuid
          nullable: true
        payment_kind:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PaymentKind'
          - $ref: '#/components/schemas/NullEnum'
        payment_method:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PaymentMethod'
          - $ref: '#/components/schemas/NullEnum'
        is_reversed:
          type: boolean
      required:
      - amount_cents
      - contact_id
      - contact_name
      - date
      - description
      - document_id
      - due_date
      - id
      - is_reversed
      - kind
      - label
      - open_cents
      - payment_id
      - payment_kind
      - payment_method
      - side
      - status
    LedgerEntryDetail:
      type: object
      description: A positive amount means that the contact owes the company.
      properties:
        id:
          type: string
          format: uuid
        contact_id:
          type: string
          format: uuid
          nullable: true
        contact_name:
          type: string
          nullable: true
        kind:
          $ref: '#/components/schemas/EntryKind'
        side:
          $ref: '#/components/schemas/Side'
        date:
          type: string
          format: date
        due_date:
          type: string
          format: date
        amount_cents:
          type: integer
        open_cents:
          type: integer
        status:
          allOf:
          - $ref: '#/components/schemas/SettlementStatus'
          readOnly: true
        document_id:
          type: string
          format: uuid
          nullable: true
        label:
          type: string
        description:
          type: string
        payment_id:
          type: string
          format: uuid
          nullable: true
        payment_kind:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PaymentKind'
          - $ref: '#/components/schemas/NullEnum'
        payment_method:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PaymentMethod'
          - $ref: '#/components/schemas/NullEnum'
        is_reversed:
          type: boolean
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/Allocation'
          readOnly: true
      required:
      - allocations
      - amount_cents
      - contact_id
      - contact_name
      - date
      - description
      - document_id
      - due_date
      - id
      - is_reversed
      - kind
      - label
      - open_cents
      - payment_id
      - payment_kind
      - payment_method
      - side
      - status
    LedgerTotals:
      type: object
      properties:
        receivable:
          $ref: '#/components/schemas/OpenTotals'
        payable:
          $ref: '#/components/schemas/OpenTotals'
      required:
      - payable
      - receivable
    LineInputRequest:
      type: object
      properties:
        product_id:
          type: string
          format: uuid
          nullable: true
        description:
          type: string
          maxLength: 300
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
        unit:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/ProductUnit'
          - $ref: '#/components/schemas/NullEnum'
        unit_name:
          type: string
          maxLength: 30
        unit_price_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
          nullable: true
        discount_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        discount_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
          nullable: true
        vat_category:
          type: integer
          nullable: true
        exemption_code:
          type: integer
          nullable: true
        classification_category:
          type: string
          maxLength: 20
        e3_code:
          type: string
          maxLength: 20
        source_line_id:
          type: string
          format: uuid
          nullable: true
        is_rebate:
          type: boolean
    LineLink:
      enum:
      - conversion
      - credit
      - rebate
      - return
      type: string
    LineQuantityRequest:
      type: object
      properties:
        source_line_id:
          type: string
          format: uuid
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
      required:
      - quantity
      - source_line_id
    LineRebateRequest:
      type: object
      properties:
        source_line_id:
          type: string
          format: uuid
        amount_cents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
          description: Includes VAT on a retail document only.
      required:
      - amount_cents
      - source_line_id
    LinkedDocument:
      type: object
      properties:
        relation:
          $ref: '#/components/schemas/DocumentRelation'
        document:
          $ref: '#/components/schemas/DocumentRow'
      required:
      - document
      - relation
    LockDate:
      type: object
      properties:
        lock_date:
          type: string
          format: date
          nullable: true
      required:
      - lock_date
    LockDateRequest:
      type: object
      properties:
        lock_date:
          type: string
          format: date
          nullable: true
      required:
      - lock_date
    LogoRequest:
      type: object
      properties:
        logo:
          type: string
          format: binary
      required:
      - logo
    LowStockSummary:
      type: object
      properties:
        product_count:
          type: integer
        product_names:
          type: array
          items:
            type: string
      required:
      - product_count
      - product_names
    MatchReason:
      enum:
      - amount
      - document_number
      - name
      type: string
    MatchSuggestion:
      type: object
      properties:
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/MatchReason'
        is_confident:
          type: boolean
        payment:
          allOf:
          - $ref: '#/components/schemas/Payment'
          nullable: true
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedAllocation'
      required:
      - allocations
      - is_confident
      - payment
      - reasons
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        display_name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        is_owner:
          type: boolean
      required:
      - display_name
      - email
      - id
      - is_owner
      - role
      - user_id
    MemberRoleRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Role'
      required:
      - role
    MovementReason:
      enum:
      - sale
      - purchase
      - return
      - transfer
      - adjust
      - transit
      - opening
      - receipt
      - issue
      - shortfall
      - reversal
      type: string
    NewCashMovementRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        amount_cents:
          type: integer
          maximum: 99999999999
          minimum: -99999999999
          format: int64
          description: Negative when cash leaves the drawer.
        note:
          type: string
          default: ''
          maxLength: 200
      required:
      - amount_cents
    NewCompanyRequest:
      type: object
      properties:
        tax_id:
          type: string
          minLength: 1
          maxLength: 30
        name:
          type: string
          minLength: 1
          maxLength: 200
        tax_office:
          type: string
          default: ''
          maxLength: 100
        address:
          $ref: '#/components/schemas/CompanyAddressRequest'
        activity:
          type: string
          default: ''
          maxLength: 200
        registry_number:
          type: string
          default: ''
          maxLength: 20
        phone:
          type: string
          default: ''
          maxLength: 30
        email:
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        vat_regime:
          allOf:
          - $ref: '#/components/schemas/VatRegime'
          default: normal
        vat_period:
          allOf:
          - $ref: '#/components/schemas/VatPeriod'
          default: quarterly
        allow_negative_stock:
          type: boolean
          default: false
        id:
          type: string
          format: uuid
        series:
          type: array
          items:
            $ref: '#/components/schemas/NewSeriesRequest'
          maxItems: 100
      required:
      - address
      - name
      - tax_id
    NewSeriesRequest:
      type: object
      properties:
        document_type:
          type: string
        code:
          type: string
          minLength: 1
          maxLength: 20
          pattern: ^[0-9A-Za-z\u0386\u0388-\u038a\u038c\u038e-\u03a1\u03a3-\u03ce._/-]+$
        starting_number:
          type: integer
          maximum: 999999999
          minimum: 1
      required:
      - code
      - document_type
    Note:
      type: object
      properties:
        id:
          type: string
          format: uuid
        document_type:
          type: string
        label:
          type: string
        status:
          $ref: '#/components/schemas/DocumentStatus'
        delivery_status:
          allOf:
          - $ref: '#/components/schemas/DeliveryStatus'
          readOnly: true
        issue_date:
          type: string
          format: date
        contact_id:
          type: string
          format: uuid
          nullable: true
        recipient_name:
          type: string
          readOnly: true
        delivery_address:
          $ref: '#/components/schemas/NoteAddress'
        dispatch_date:
          type: string
          format: date
          nullable: true
        vehicle_number:
          type: string
        driver:
          allOf:
          - $ref: '#/components/schemas/Carrier'
          nullable: true
        mark:
          type: string
        qr_url:
          type: string
        recipient_phone:
          type: string
          readOnly: true
        movement_purpose:
          type: integer
          nullable: true
        receiving_purpose:
          type: integer
          nullable: true
        purpose_title:
          type: string
        transport_type:
          type: integer
          nullable: true
        carrier_tax_id:
          type: string
        dispatch_time:
          type: string
          pattern: ^[0-9]{2}:[0-9]{2}(:[0-9]{2}(\.[0-9]+)?)?$
          nullable: true
        loading_address:
          $ref: '#/components/schemas/NoteAddress'
        started_at:
          type: string
          format: date-time
          nullable: true
        instructions:
          type: string
          readOnly: true
        needs_review:
          type: boolean
          readOnly: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/NoteLine'
        outcomes:
          type: array
          items:
            $ref: '#/components/schemas/NoteOutcome'
        events:
          type: array
          items:
            $ref: '#/components/schemas/NoteEvent'
      required:
      - carrier_tax_id
      - contact_id
      - delivery_address
      - delivery_status
      - dispatch_date
      - dispatch_time
      - document_type
      - driver
      - events
      - id
      - instructions
      - issue_date
      - label
      - lines
      - loading_address
      - mark
      - movement_purpose
      - needs_review
      - outcomes
      - purpose_title
      - qr_url
      - receiving_purpose
      - recipient_name
      - recipient_phone
      - started_at
      - status
      - transport_type
      - vehicle_number
    NoteAddress:
      type: object
      properties:
        street:
          type: string
        number:
          type: string
        postal_code:
          type: string
        city:
          type: string
      required:
      - city
      - number
      - postal_code
      - street
    NoteAssignmentRequest:
      type: object
      properties:
        note_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
        driver_id:
          type: string
          format: uuid
          nullable: true
      required:
      - driver_id
      - note_ids
    NoteEvent:
      type: object
      description: A start, outcome or return, as reported to AADE.
      properties:
        id:
          type: string
          format: uuid
        operation:
          $ref: '#/components/schemas/TransmissionOperation'
        status:
          $ref: '#/components/schemas/TransmissionStatus'
        mark:
          type: string
        error_code:
          type: string
        error_message:
          type: string
      required:
      - error_code
      - error_message
      - id
      - mark
      - operation
      - status
    NoteLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        product_code:
          type: string
        description:
          type: string
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
        unit:
          $ref: '#/components/schemas/ProductUnit'
        unit_name:
          type: string
      required:
      - description
      - id
      - product_code
      - quantity
      - unit
      - unit_name
    NoteOutcome:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/OutcomeKind'
        is_applied:
          type: boolean
        occurred_at:
          type: string
          format: date-time
        recorded_by_name:
          type: string
        receiver_name:
          type: string
        latitude:
          type: number
          format: double
          nullable: true
        longitude:
          type: number
          format: double
          nullable: true
        reason:
          type: string
      required:
      - id
      - is_applied
      - kind
      - latitude
      - longitude
      - occurred_at
      - reason
      - receiver_name
      - recorded_by_name
    NoteProofRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        occurred_at:
          type: string
          format: date-time
        photo:
          type: string
          format: binary
        signature:
          type: string
          format: binary
        receiver_name:
          type: string
          minLength: 1
          maxLength: 150
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - photo
      - receiver_name
      - signature
    NoteRefusalRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        occurred_at:
          type: string
          format: date-time
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    NoteSelectionRequest:
      type: object
      properties:
        note_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
      required:
      - note_ids
    NoteStartRequest:
      type: object
      properties:
        started_at:
          type: string
          format: date-time
    NoteSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        document_type:
          type: string
        label:
          type: string
        status:
          $ref: '#/components/schemas/DocumentStatus'
        delivery_status:
          allOf:
          - $ref: '#/components/schemas/DeliveryStatus'
          readOnly: true
        issue_date:
          type: string
          format: date
        contact_id:
          type: string
          format: uuid
          nullable: true
        recipient_name:
          type: string
          readOnly: true
        delivery_address:
          $ref: '#/components/schemas/NoteAddress'
        dispatch_date:
          type: string
          format: date
          nullable: true
        vehicle_number:
          type: string
        driver:
          allOf:
          - $ref: '#/components/schemas/Carrier'
          nullable: true
        mark:
          type: string
        qr_url:
          type: string
      required:
      - contact_id
      - delivery_address
      - delivery_status
      - dispatch_date
      - document_type
      - driver
      - id
      - issue_date
      - label
      - mark
      - qr_url
      - recipient_name
      - status
      - vehicle_number
    NullEnum:
      enum:
      - null
    OpenTotals:
      type: object
      properties:
        total_cents:
          type: integer
        overdue_cents:
          type: integer
        overdue_count:
          type: integer
      required:
      - overdue_cents
      - overdue_count
      - total_cents
    OperationStatus:
      enum:
      - pending
      - succeeded
      - declined
      - not_processed
      type: string
    OtherTaxInputRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/OtherTaxKind'
        code:
          type: integer
          maximum: 999
          minimum: 1
          nullable: true
        base_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
          nullable: true
          description: Null follows the document's net.
        unit_count:
          type: integer
          maximum: 1000000
          minimum: 1
        amount_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
          nullable: true
          description: Ignored when the code has a rate.
      required:
      - kind
    OtherTaxKind:
      enum:
      - withholding
      - fee
      - stamp
      - digital_fee
      - other
      - deduction
      type: string
    OutcomeKind:
      enum:
      - proof
      - refusal
      type: string
    Overview:
      type: object
      properties:
        companies:
          type: array
          items:
            $ref: '#/components/schemas/CompanyOverview'
      required:
      - companies
    OwnedCompany:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        tax_id:
          type: string
        other_member_count:
          type: integer
        issued_document_count:
          type: integer
        untransmitted_document_count:
          type: integer
      required:
      - id
      - issued_document_count
      - name
      - other_member_count
      - tax_id
      - untransmitted_document_count
    OwnerPlan:
      type: object
      properties:
        plan:
          $ref: '#/components/schemas/Plan'
        owned_company_count:
          type: integer
          readOnly: true
        can_add_company:
          type: boolean
          readOnly: true
      required:
      - can_add_company
      - owned_company_count
      - plan
    OwnerPlanRequest:
      type: object
      properties:
        plan:
          $ref: '#/components/schemas/Plan'
      required:
      - plan
    PaginatedAssistantMessageList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AssistantMessage'
        next:
          type: string
          nullable: true
    PaginatedAuditEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        next:
          type: string
          nullable: true
    PaginatedBankMovementList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BankMovement'
        next:
          type: string
          nullable: true
    PaginatedCompanyExportList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CompanyExport'
        next:
          type: string
          nullable: true
    PaginatedCompanySummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CompanySummary'
        next:
          type: string
          nullable: true
    PaginatedContactList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
        next:
          type: string
          nullable: true
    PaginatedDocumentRowList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DocumentRow'
        next:
          type: string
          nullable: true
    PaginatedInvitationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invitation'
        next:
          type: string
          nullable: true
    PaginatedJournalDocumentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/JournalDocument'
        next:
          type: string
          nullable: true
    PaginatedLedgerEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LedgerEntry'
        next:
          type: string
          nullable: true
    PaginatedMemberList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next:
          type: string
          nullable: true
    PaginatedNoteSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NoteSummary'
        next:
          type: string
          nullable: true
    PaginatedPaymentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        next:
          type: string
          nullable: true
    PaginatedPaymentRowList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PaymentRow'
        next:
          type: string
          nullable: true
    PaginatedPriceListItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PriceListItem'
        next:
          type: string
          nullable: true
    PaginatedPriceListList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PriceList'
        next:
          type: string
          nullable: true
    PaginatedProductList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        next:
          type: string
          nullable: true
    PaginatedReceiptRowList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReceiptRow'
        next:
          type: string
          nullable: true
    PaginatedReceivedInvitationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReceivedInvitation'
        next:
          type: string
          nullable: true
    PaginatedRegisterList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Register'
        next:
          type: string
          nullable: true
    PaginatedReviewItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReviewItem'
        next:
          type: string
          nullable: true
    PaginatedSeriesList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Series'
        next:
          type: string
          nullable: true
    PaginatedSessionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Session'
        next:
          type: string
          nullable: true
    PaginatedShiftRowList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ShiftRow'
        next:
          type: string
          nullable: true
    PaginatedStatementRowList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StatementRow'
        next:
          type: string
          nullable: true
    PaginatedStockMovementList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StockMovement'
        next:
          type: string
          nullable: true
    PaginatedUnsettledTransmissionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UnsettledTransmission'
        next:
          type: string
          nullable: true
    PaginatedWarehouseList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Warehouse'
        next:
          type: string
          nullable: true
    PatchedBankAccountUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        iban:
          type: string
          minLength: 1
          maxLength: 60
        opening_balance_cents:
          type: integer
          maximum: 99999999999
          minimum: -99999999999
          format: int64
        is_printed:
          type: boolean
          description: Whether PDFs and reminders show the IBAN.
        is_archived:
          type: boolean
    PatchedBankMovementUpdateRequest:
      type: object
      properties:
        is_ignored:
          type: boolean
    PatchedCompanyDetailsRequest:
      type: object
      properties:
        tax_id:
          type: string
          minLength: 1
          maxLength: 30
        name:
          type: string
          minLength: 1
          maxLength: 200
        tax_office:
          type: string
          default: ''
          maxLength: 100
        address:
          $ref: '#/components/schemas/CompanyAddressRequest'
        activity:
          type: string
          default: ''
          maxLength: 200
        registry_number:
          type: string
          default: ''
          maxLength: 20
        phone:
          type: string
          default: ''
          maxLength: 30
        email:
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        vat_regime:
          allOf:
          - $ref: '#/components/schemas/VatRegime'
          default: normal
        vat_period:
          allOf:
          - $ref: '#/components/schemas/VatPeriod'
          default: quarterly
        allow_negative_stock:
          type: boolean
          default: false
    PatchedContactUpdateRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ContactKind'
        name:
          type: string
          minLength: 1
          maxLength: 200
        tax_id:
          type: string
          nullable: true
          maxLength: 30
        tax_office:
          type: string
          maxLength: 100
        activity:
          type: string
          maxLength: 200
        country:
          type: string
          minLength: 2
          description: ISO 3166; GR by default.
          maxLength: 2
        branch_number:
          type: integer
          maximum: 9999
          minimum: 0
        address:
          $ref: '#/components/schemas/AddressRequest'
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        payment_terms_days:
          type: integer
          maximum: 730
          minimum: 0
        price_list_id:
          type: string
          format: uuid
          nullable: true
        notes:
          type: string
          maxLength: 1000
        balance_cents:
          type: integer
          maximum: 99999999999
          minimum: -99999999999
          format: int64
          description: Posts the difference from the current balance, as an opening
            balance or a correction.
        is_archived:
          type: boolean
    PatchedDocumentChangesRequest:
      type: object
      description: The fields to replace. A list is replaced whole.
      properties:
        document_type:
          type: string
        series_id:
          type: string
          format: uuid
          nullable: true
        contact_id:
          type: string
          format: uuid
          nullable: true
        related_document_id:
          type: string
          format: uuid
          nullable: true
        warehouse_id:
          type: string
          format: uuid
          nullable: true
        issue_date:
          type: string
          format: date
          nullable: true
          description: Of a recorded purchase only.
        external_number:
          type: string
          maxLength: 50
        due_date:
          type: string
          format: date
          nullable: true
        payment_method:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PaymentMethod'
          - $ref: '#/components/schemas/NullEnum'
        notes:
          type: string
          maxLength: 2000
        table_number:
          type: string
          maxLength: 50
        is_self_billing:
          type: boolean
        goods_returned:
          type: boolean
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LineInputRequest'
        other_taxes:
          type: array
          items:
            $ref: '#/components/schemas/OtherTaxInputRequest'
        shipment:
          allOf:
          - $ref: '#/components/schemas/ShipmentInputRequest'
          nullable: true
    PatchedPriceListUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
    PatchedProductUpdateRequest:
      type: object
      properties:
        code:
          type: string
          description: Generated when blank.
          maxLength: 50
        name:
          type: string
          minLength: 1
          maxLength: 200
        kind:
          $ref: '#/components/schemas/ProductKind'
        unit:
          $ref: '#/components/schemas/ProductUnit'
        unit_name:
          type: string
          maxLength: 30
        vat_category:
          type: integer
          maximum: 10
          minimum: 1
        exemption_code:
          type: integer
          minimum: 1
          nullable: true
        retail_price_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        wholesale_price_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        cost_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        barcode:
          type: string
          maxLength: 50
        category:
          type: string
          maxLength: 60
        track_stock:
          type: boolean
        low_stock_level:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
          nullable: true
        income_category:
          type: string
          maxLength: 20
        e3_code:
          type: string
          maxLength: 20
        is_archived:
          type: boolean
    PatchedProfileRequest:
      type: object
      properties:
        display_name:
          type: string
          maxLength: 100
    PatchedSeriesChangesRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 20
          pattern: ^[0-9A-Za-z\u0386\u0388-\u038a\u038c\u038e-\u03a1\u03a3-\u03ce._/-]+$
        starting_number:
          type: integer
          maximum: 999999999
          minimum: 1
        is_default:
          type: boolean
        is_archived:
          type: boolean
    PatchedWarehouseUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        address:
          $ref: '#/components/schemas/AddressRequest'
        is_default:
          type: boolean
        is_archived:
          type: boolean
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        contact_id:
          type: string
          format: uuid
          nullable: true
        contact_name:
          type: string
          nullable: true
        kind:
          $ref: '#/components/schemas/PaymentKind'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        amount_cents:
          type: integer
        date:
          type: string
          format: date
        reference:
          type: string
        document_id:
          type: string
          format: uuid
          nullable: true
          description: Set on a payment made at issue.
        reversed_at:
          type: string
          format: date-time
          nullable: true
      required:
      - amount_cents
      - contact_id
      - contact_name
      - date
      - document_id
      - id
      - kind
      - method
      - reference
      - reversed_at
    PaymentDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        contact_id:
          type: string
          format: uuid
          nullable: true
        contact_name:
          type: string
          nullable: true
        kind:
          $ref: '#/components/schemas/PaymentKind'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        amount_cents:
          type: integer
        date:
          type: string
          format: date
        reference:
          type: string
        document_id:
          type: string
          format: uuid
          nullable: true
          description: Set on a payment made at issue.
        reversed_at:
          type: string
          format: date-time
          nullable: true
        entry:
          $ref: '#/components/schemas/LedgerEntryDetail'
        bank_movement_id:
          type: string
          format: uuid
          nullable: true
      required:
      - amount_cents
      - bank_movement_id
      - contact_id
      - contact_name
      - date
      - document_id
      - entry
      - id
      - kind
      - method
      - reference
      - reversed_at
    PaymentInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        contact_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PaymentKind'
        method:
          allOf:
          - $ref: '#/components/schemas/PaymentMethod'
          description: Any method but `credit`.
        amount_cents:
          type: integer
          maximum: 99999999999
          minimum: 1
          format: int64
        date:
          type: string
          format: date
          description: Today when absent.
        reference:
          type: string
          maxLength: 200
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/AllocationInputRequest'
          maxItems: 500
      required:
      - amount_cents
      - contact_id
      - kind
      - method
    PaymentKind:
      enum:
      - customer_receipt
      - customer_refund
      - supplier_payment
      - supplier_refund
      type: string
    PaymentMethod:
      enum:
      - cash
      - card
      - credit
      - bank
      - cheque
      - iris
      type: string
    PaymentOperation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Also the receipt's ID once the status is succeeded.
        status:
          $ref: '#/components/schemas/OperationStatus'
      required:
      - id
      - status
    PaymentRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        contact_id:
          type: string
          format: uuid
          nullable: true
        contact_name:
          type: string
          nullable: true
        kind:
          $ref: '#/components/schemas/PaymentKind'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        amount_cents:
          type: integer
        date:
          type: string
          format: date
        reference:
          type: string
        document_id:
          type: string
          format: uuid
          nullable: true
          description: Set on a payment made at issue.
        reversed_at:
          type: string
          format: date-time
          nullable: true
        unallocated_cents:
          type: integer
      required:
      - amount_cents
      - contact_id
      - contact_name
      - date
      - document_id
      - id
      - kind
      - method
      - reference
      - reversed_at
      - unallocated_cents
    Plan:
      enum:
      - basic
      - enterprise
      type: string
    PosProduct:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        name:
          type: string
        kind:
          $ref: '#/components/schemas/ProductKind'
        unit:
          $ref: '#/components/schemas/ProductUnit'
        unit_name:
          type: string
        vat_category:
          type: integer
        exemption_code:
          type: integer
          nullable: true
        retail_price_cents:
          type: integer
        barcode:
          type: string
        category:
          type: string
        track_stock:
          type: boolean
        is_archived:
          type: boolean
        search_text:
          type: string
      required:
      - barcode
      - category
      - code
      - exemption_code
      - id
      - is_archived
      - kind
      - name
      - retail_price_cents
      - search_text
      - track_stock
      - unit
      - unit_name
      - vat_category
    PreviousDocumentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          nullable: true
        document_type:
          type: string
        contact_id:
          type: string
          format: uuid
          nullable: true
        series_code:
          oneOf:
          - type: string
            default: ''
            maxLength: 20
            pattern: ^[0-9A-Za-z\u0386\u0388-\u038a\u038c\u038e-\u03a1\u03a3-\u03ce._/-]+$
          - type: string
            maxLength: 0
        number:
          type: integer
          maximum: 999999999
          minimum: 1
        issue_date:
          type: string
          format: date
        mark:
          type: string
          minLength: 1
          pattern: ^[1-9][0-9]{11,17}$
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LineInputRequest'
        other_taxes:
          type: array
          items:
            $ref: '#/components/schemas/OtherTaxInputRequest'
      required:
      - document_type
      - issue_date
      - lines
      - mark
      - number
    PriceList:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        item_count:
          type: integer
        contact_count:
          type: integer
      required:
      - contact_count
      - id
      - item_count
      - name
    PriceListCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        id:
          type: string
          format: uuid
        items:
          type: array
          items:
            $ref: '#/components/schemas/ProductPriceRequest'
          maxItems: 10000
      required:
      - name
    PriceListItem:
      type: object
      properties:
        price_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
          description: Excludes VAT.
        product_id:
          type: string
          format: uuid
        product_code:
          type: string
        product_name:
          type: string
        wholesale_price_cents:
          type: integer
      required:
      - price_cents
      - product_code
      - product_id
      - product_name
      - wholesale_price_cents
    PriceRequest:
      type: object
      properties:
        price_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
          description: Excludes VAT.
      required:
      - price_cents
    Product:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        name:
          type: string
        kind:
          $ref: '#/components/schemas/ProductKind'
        unit:
          $ref: '#/components/schemas/ProductUnit'
        unit_name:
          type: string
        vat_category:
          type: integer
        exemption_code:
          type: integer
          nullable: true
        retail_price_cents:
          type: integer
          description: Includes VAT.
        wholesale_price_cents:
          type: integer
          description: Excludes VAT.
        list_price_cents:
          type: integer
          nullable: true
          description: The override, without VAT, in the `price_list_id` of a list
            request.
        cost_cents:
          type: integer
          nullable: true
          description: Excludes VAT. Null for a cashier.
        barcode:
          type: string
        category:
          type: string
        track_stock:
          type: boolean
        low_stock_level:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
          nullable: true
        stock_quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
          description: In all warehouses, or in the `warehouse_id` of a list request.
        transit_quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
        income_category:
          type: string
        e3_code:
          type: string
        is_archived:
          type: boolean
      required:
      - barcode
      - category
      - code
      - cost_cents
      - e3_code
      - exemption_code
      - id
      - income_category
      - is_archived
      - kind
      - list_price_cents
      - low_stock_level
      - name
      - retail_price_cents
      - stock_quantity
      - track_stock
      - transit_quantity
      - unit
      - unit_name
      - vat_category
      - wholesale_price_cents
    ProductCategories:
      type: object
      properties:
        categories:
          type: array
          items:
            type: string
      required:
      - categories
    ProductChanges:
      type: object
      properties:
        products:
          type: array
          items:
            $ref: '#/components/schemas/PosProduct'
        next_after_id:
          type: string
          format: uuid
          nullable: true
        product_count:
          type: integer
          nullable: true
          description: Null on every page but the last.
        next_updated_since:
          type: string
          format: date-time
      required:
      - next_after_id
      - next_updated_since
      - product_count
      - products
    ProductCreateRequest:
      type: object
      properties:
        code:
          type: string
          description: Generated when blank.
          maxLength: 50
        name:
          type: string
          minLength: 1
          maxLength: 200
        kind:
          $ref: '#/components/schemas/ProductKind'
        unit:
          $ref: '#/components/schemas/ProductUnit'
        unit_name:
          type: string
          maxLength: 30
        vat_category:
          type: integer
          maximum: 10
          minimum: 1
        exemption_code:
          type: integer
          minimum: 1
          nullable: true
        retail_price_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        wholesale_price_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        cost_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
        barcode:
          type: string
          maxLength: 50
        category:
          type: string
          maxLength: 60
        track_stock:
          type: boolean
        low_stock_level:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
          nullable: true
        income_category:
          type: string
          maxLength: 20
        e3_code:
          type: string
          maxLength: 20
        is_archived:
          type: boolean
        id:
          type: string
          format: uuid
        opening_stock:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
          nullable: true
          description: Turns `track_stock` on.
        warehouse_id:
          type: string
          format: uuid
          nullable: true
          description: The warehouse of `opening_stock`; the default warehouse when
            absent.
      required:
      - name
    ProductKind:
      enum:
      - goods
      - service
      type: string
    ProductPriceRequest:
      type: object
      properties:
        price_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
          description: Excludes VAT.
        product_id:
          type: string
          format: uuid
      required:
      - price_cents
      - product_id
    ProductStock:
      type: object
      properties:
        levels:
          type: array
          items:
            $ref: '#/components/schemas/StockLevel'
      required:
      - levels
    ProductUnit:
      enum:
      - 1
      - 2
      - 3
      - 4
      - 5
      - 6
      - 7
      type: integer
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        display_name:
          type: string
          maxLength: 100
      required:
      - display_name
      - email
      - id
    ProviderConnection:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/ProviderStatus'
        provider_name:
          type: string
          readOnly: true
      required:
      - provider_name
      - status
    ProviderCredentialsRequest:
      type: object
      properties:
        user_id:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[ -~]+$
        subscription_key:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[ -~]+$
      required:
      - subscription_key
      - user_id
    ProviderStatus:
      enum:
      - unset
      - active
      - error
      type: string
    Receipt:
      type: object
      properties:
        document:
          $ref: '#/components/schemas/ReceiptDocument'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ReceiptLine'
        sold_at:
          type: string
          format: date-time
        change_cents:
          type: integer
        is_returnable:
          type: boolean
        card_refundable_cents:
          type: integer
        refund_needs_approval_code:
          type: boolean
      required:
      - card_refundable_cents
      - change_cents
      - document
      - is_returnable
      - lines
      - refund_needs_approval_code
      - sold_at
    ReceiptDocument:
      type: object
      properties:
        id:
          type: string
          format: uuid
        document_type:
          type: string
        series_code:
          type: string
        number:
          type: integer
        external_number:
          type: string
          description: The printed number of a sale in a recovery series.
        status:
          $ref: '#/components/schemas/DocumentStatus'
        gross_cents:
          type: integer
        sign:
          type: integer
        mark:
          type: string
        uid:
          type: string
        authentication_code:
          type: string
        qr_url:
          type: string
        download_url:
          type: string
        transmission_failure:
          type: integer
          nullable: true
        error_code:
          type: string
        error_message:
          type: string
        original_label:
          type: string
          nullable: true
        issuer:
          $ref: '#/components/schemas/ReceiptIssuer'
        provider:
          allOf:
          - $ref: '#/components/schemas/ReceiptProvider'
          nullable: true
        payments:
          type: array
          items:
            $ref: '#/components/schemas/ReceiptPayment'
      required:
      - authentication_code
      - document_type
      - download_url
      - error_code
      - error_message
      - external_number
      - gross_cents
      - id
      - issuer
      - mark
      - number
      - original_label
      - payments
      - provider
      - qr_url
      - series_code
      - sign
      - status
      - transmission_failure
      - uid
    ReceiptIssuer:
      type: object
      properties:
        name:
          type: string
        tax_id:
          type: string
        tax_office:
          type: string
        activity:
          type: string
        phone:
          type: string
        address:
          $ref: '#/components/schemas/DocumentPartyAddress'
      required:
      - activity
      - address
      - name
      - phone
      - tax_id
      - tax_office
    ReceiptLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        description:
          type: string
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
        unit:
          $ref: '#/components/schemas/ProductUnit'
        unit_price_cents:
          type: integer
        discount_cents:
          type: integer
        vat_category:
          type: integer
        exemption_code:
          type: integer
          nullable: true
        net_cents:
          type: integer
        vat_cents:
          type: integer
        returnable_quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
        returnable_cents:
          type: integer
      required:
      - description
      - discount_cents
      - exemption_code
      - id
      - net_cents
      - quantity
      - returnable_cents
      - returnable_quantity
      - unit
      - unit_price_cents
      - vat_category
      - vat_cents
    ReceiptNumber:
      type: object
      properties:
        id:
          type: string
          format: uuid
        document_type:
          type: string
        series_code:
          type: string
        number:
          type: integer
        external_number:
          type: string
          description: The printed number of a sale in a recovery series.
        status:
          $ref: '#/components/schemas/DocumentStatus'
        gross_cents:
          type: integer
        sign:
          type: integer
      required:
      - document_type
      - external_number
      - gross_cents
      - id
      - number
      - series_code
      - sign
      - status
    ReceiptPayment:
      type: object
      properties:
        method:
          $ref: '#/components/schemas/PaymentMethod'
        amount_cents:
          type: integer
        terminal_id:
          type: string
        transaction_id:
          type: string
      required:
      - amount_cents
      - method
      - terminal_id
      - transaction_id
    ReceiptProvider:
      type: object
      properties:
        name:
          type: string
        website:
          type: string
        license:
          type: string
      required:
      - license
      - name
      - website
    ReceiptRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        document_type:
          type: string
        series_code:
          type: string
        number:
          type: integer
        external_number:
          type: string
          description: The printed number of a sale in a recovery series.
        status:
          $ref: '#/components/schemas/DocumentStatus'
        gross_cents:
          type: integer
        sign:
          type: integer
        sold_at:
          type: string
          format: date-time
        payment_method:
          $ref: '#/components/schemas/PaymentMethod'
      required:
      - document_type
      - external_number
      - gross_cents
      - id
      - number
      - payment_method
      - series_code
      - sign
      - sold_at
      - status
    ReceiptType:
      enum:
      - '11.1'
      - '11.2'
      type: string
    ReceivableTotals:
      type: object
      properties:
        total_cents:
          type: integer
        overdue_cents:
          type: integer
        overdue_count:
          type: integer
      required:
      - overdue_cents
      - overdue_count
      - total_cents
    ReceivedInvitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        company_name:
          type: string
        company_tax_id:
          type: string
        inviter_email:
          type: string
        role:
          $ref: '#/components/schemas/Role'
      required:
      - company_name
      - company_tax_id
      - id
      - inviter_email
      - role
    RefundMethod:
      enum:
      - cash
      - card
      type: string
    Register:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        device_name:
          type: string
        terminal_id:
          type: string
        warehouse_id:
          type: string
          format: uuid
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - code
      - created_at
      - device_name
      - id
      - terminal_id
      - warehouse_id
    RegisterIssuer:
      type: object
      properties:
        name:
          type: string
        tax_id:
          type: string
        tax_office:
          type: string
        activity:
          type: string
        phone:
          type: string
        address:
          $ref: '#/components/schemas/Address'
      required:
      - activity
      - address
      - name
      - phone
      - tax_id
      - tax_office
    RegisterProfile:
      type: object
      description: What a register needs, apart from products and stock, to sell with
        no connection.
      properties:
        register:
          $ref: '#/components/schemas/Register'
        issuer:
          $ref: '#/components/schemas/RegisterIssuer'
        vat_regime:
          $ref: '#/components/schemas/VatRegime'
        allow_negative_stock:
          type: boolean
        stock_warehouse_id:
          type: string
          format: uuid
          description: The register's warehouse, or the default one.
        has_card_gateway:
          type: boolean
        price_label_prefixes:
          type: array
          items:
            type: integer
        next_numbers:
          type: object
          additionalProperties:
            type: integer
          description: By document type.
        best_seller_ids:
          type: array
          items:
            type: string
            format: uuid
        server_time:
          type: string
          format: date-time
      required:
      - allow_negative_stock
      - best_seller_ids
      - has_card_gateway
      - issuer
      - next_numbers
      - price_label_prefixes
      - register
      - server_time
      - stock_warehouse_id
      - vat_regime
    RegisterSettingsRequest:
      type: object
      properties:
        terminal_id:
          type: string
          maxLength: 100
        warehouse_id:
          type: string
          format: uuid
          nullable: true
      required:
      - terminal_id
    RegisterSetupRequest:
      type: object
      properties:
        secret:
          type: string
          minLength: 32
          maxLength: 200
        device_name:
          type: string
          default: ''
          maxLength: 100
      required:
      - secret
    RemainingDocument:
      type: object
      properties:
        document:
          $ref: '#/components/schemas/DocumentRow'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/RemainingLine'
      required:
      - document
      - lines
    RemainingLine:
      type: object
      properties:
        line:
          $ref: '#/components/schemas/DocumentLine'
        convertible_quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
        creditable_quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
        creditable_net_cents:
          type: integer
        creditable_vat_cents:
          type: integer
        returnable_quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
          description: Zero when the line moved no goods, or they all came back.
      required:
      - convertible_quantity
      - creditable_net_cents
      - creditable_quantity
      - creditable_vat_cents
      - line
      - returnable_quantity
    RemainingTax:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/OtherTaxKind'
        code:
          type: integer
          nullable: true
        amount_cents:
          type: integer
      required:
      - amount_cents
      - code
      - kind
    ReportAmounts:
      type: object
      properties:
        net_cents:
          type: integer
        vat_cents:
          type: integer
        gross_cents:
          type: integer
      required:
      - gross_cents
      - net_cents
      - vat_cents
    ReturnBox:
      type: object
      properties:
        number:
          type: integer
        amount_cents:
          type: integer
      required:
      - amount_cents
      - number
    ReturnLineRequest:
      type: object
      properties:
        line_id:
          type: string
          format: uuid
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
      required:
      - line_id
      - quantity
    ReturnRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        register_id:
          type: string
          format: uuid
        receipt_id:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ReturnLineRequest'
          maxItems: 1000
          minItems: 1
        goods_returned:
          type: boolean
          default: true
        refund_method:
          $ref: '#/components/schemas/RefundMethod'
        approval_code:
          type: string
          default: ''
          maxLength: 100
      required:
      - id
      - lines
      - receipt_id
      - refund_method
      - register_id
    ReviewItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        kind:
          $ref: '#/components/schemas/ReviewKind'
        subject_id:
          type: string
          format: uuid
        label:
          type: string
        product_name:
          type: string
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
          nullable: true
        amount_cents:
          type: integer
          nullable: true
        first_number:
          type: integer
          nullable: true
        last_number:
          type: integer
          nullable: true
      required:
      - amount_cents
      - created_at
      - first_number
      - id
      - kind
      - label
      - last_number
      - product_name
      - quantity
      - subject_id
    ReviewKind:
      enum:
      - stock_shortfall
      - price_changed
      - product_unavailable
      - locked_period
      - duplicate_number
      - number_gap
      - unposted_payment
      type: string
    Role:
      enum:
      - admin
      - backoffice
      - cashier
      - driver
      - accountant
      type: string
    SalesReport:
      type: object
      properties:
        totals:
          $ref: '#/components/schemas/SalesTotals'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/SalesRow'
        is_truncated:
          type: boolean
      required:
      - is_truncated
      - rows
      - totals
    SalesRow:
      type: object
      properties:
        net_cents:
          type: integer
        vat_cents:
          type: integer
        gross_cents:
          type: integer
        date_from:
          type: string
          format: date
          nullable: true
        date_to:
          type: string
          format: date
          nullable: true
        record_id:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
        code:
          type: string
        quantity:
          type: string
          format: decimal
          nullable: true
      required:
      - code
      - date_from
      - date_to
      - gross_cents
      - name
      - net_cents
      - quantity
      - record_id
      - vat_cents
    SalesTotals:
      type: object
      properties:
        net_cents:
          type: integer
        vat_cents:
          type: integer
        gross_cents:
          type: integer
        document_count:
          type: integer
      required:
      - document_count
      - gross_cents
      - net_cents
      - vat_cents
    ScaleSettings:
      type: object
      properties:
        price_label_prefixes:
          type: array
          items:
            type: integer
            maximum: 29
            minimum: 20
          description: The prefixes of the scale labels that encode a price. All others
            encode a weight.
          maxItems: 10
      required:
      - price_label_prefixes
    ScaleSettingsRequest:
      type: object
      properties:
        price_label_prefixes:
          type: array
          items:
            type: integer
            maximum: 29
            minimum: 20
          description: The prefixes of the scale labels that encode a price. All others
            encode a weight.
          maxItems: 10
      required:
      - price_label_prefixes
    Series:
      type: object
      properties:
        id:
          type: string
          format: uuid
        document_type:
          type: string
        code:
          type: string
        kind:
          allOf:
          - $ref: '#/components/schemas/SeriesKind'
          description: The editor offers only standard series.
        starting_number:
          type: integer
        next_number:
          type: integer
        is_default:
          type: boolean
        is_archived:
          type: boolean
        is_used:
          type: boolean
      required:
      - code
      - document_type
      - id
      - is_archived
      - is_default
      - is_used
      - kind
      - next_number
      - starting_number
    SeriesInputRequest:
      type: object
      properties:
        document_type:
          type: string
        code:
          type: string
          minLength: 1
          maxLength: 20
          pattern: ^[0-9A-Za-z\u0386\u0388-\u038a\u038c\u038e-\u03a1\u03a3-\u03ce._/-]+$
        starting_number:
          type: integer
          maximum: 999999999
          minimum: 1
        id:
          type: string
          format: uuid
          nullable: true
        is_default:
          type: boolean
      required:
      - code
      - document_type
    SeriesKind:
      enum:
      - standard
      - register
      - device
      - recovery
      type: string
    Session:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        device_name:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        last_used_at:
          type: string
          format: date-time
          readOnly: true
        is_current:
          type: boolean
          readOnly: true
      required:
      - created_at
      - device_name
      - id
      - is_current
      - last_used_at
    SettlementStatus:
      enum:
      - paid
      - partly_paid
      - open
      - overdue
      type: string
    SetupProgress:
      type: object
      properties:
        has_provider:
          type: boolean
        has_contact:
          type: boolean
        has_product:
          type: boolean
        has_document:
          type: boolean
      required:
      - has_contact
      - has_document
      - has_product
      - has_provider
    ShiftClosingRequest:
      type: object
      properties:
        counted_cash_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
      required:
      - counted_cash_cents
    ShiftOpeningRequest:
      type: object
      properties:
        register_id:
          type: string
          format: uuid
        opening_float_cents:
          type: integer
          maximum: 99999999999
          minimum: 0
          format: int64
      required:
      - opening_float_cents
      - register_id
    ShiftPaymentTotal:
      type: object
      properties:
        method:
          $ref: '#/components/schemas/PaymentMethod'
        amount_cents:
          type: integer
      required:
      - amount_cents
      - method
    ShiftReport:
      type: object
      properties:
        shift:
          $ref: '#/components/schemas/ShiftRow'
        summary:
          $ref: '#/components/schemas/ShiftSummary'
        cash_movements:
          type: array
          items:
            $ref: '#/components/schemas/CashMovement'
      required:
      - cash_movements
      - shift
      - summary
    ShiftRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        register_id:
          type: string
          format: uuid
        register_code:
          type: string
        opened_by_name:
          type: string
        opened_at:
          type: string
          format: date-time
        closed_at:
          type: string
          format: date-time
          nullable: true
        opening_float_cents:
          type: integer
        expected_cash_cents:
          type: integer
          nullable: true
          description: As it was at closing.
        counted_cash_cents:
          type: integer
          nullable: true
      required:
      - closed_at
      - counted_cash_cents
      - expected_cash_cents
      - id
      - opened_at
      - opened_by_name
      - opening_float_cents
      - register_code
      - register_id
    ShiftSummary:
      type: object
      properties:
        sale_count:
          type: integer
        sales_cents:
          type: integer
        return_count:
          type: integer
        returns_cents:
          type: integer
        payment_totals:
          type: array
          items:
            $ref: '#/components/schemas/ShiftPaymentTotal'
        vat_totals:
          type: array
          items:
            $ref: '#/components/schemas/ShiftVatTotal'
        expected_cash_cents:
          type: integer
      required:
      - expected_cash_cents
      - payment_totals
      - return_count
      - returns_cents
      - sale_count
      - sales_cents
      - vat_totals
    ShiftVatTotal:
      type: object
      properties:
        vat_category:
          type: integer
        net_cents:
          type: integer
        vat_cents:
          type: integer
      required:
      - net_cents
      - vat_category
      - vat_cents
    Shipment:
      type: object
      properties:
        movement_purpose:
          type: integer
          nullable: true
        receiving_purpose:
          type: integer
          nullable: true
        purpose_title:
          type: string
        transport_type:
          type: integer
          nullable: true
        vehicle_number:
          type: string
        carrier_tax_id:
          type: string
        dispatch_date:
          type: string
          format: date
          nullable: true
        dispatch_time:
          type: string
          pattern: ^[0-9]{2}:[0-9]{2}(:[0-9]{2}(\.[0-9]+)?)?$
          nullable: true
        loading_address:
          $ref: '#/components/schemas/DocumentPartyAddress'
        delivery_address:
          $ref: '#/components/schemas/DocumentPartyAddress'
        destination_warehouse_id:
          type: string
          format: uuid
          nullable: true
        driver_id:
          type: string
          format: uuid
          nullable: true
        is_recipient_non_obligated:
          type: boolean
        transit_state:
          $ref: '#/components/schemas/TransitState'
      required:
      - carrier_tax_id
      - delivery_address
      - destination_warehouse_id
      - dispatch_date
      - dispatch_time
      - driver_id
      - is_recipient_non_obligated
      - loading_address
      - movement_purpose
      - purpose_title
      - receiving_purpose
      - transit_state
      - transport_type
      - vehicle_number
    ShipmentInputRequest:
      type: object
      properties:
        movement_purpose:
          type: integer
          nullable: true
        receiving_purpose:
          type: integer
          nullable: true
        purpose_title:
          type: string
          maxLength: 150
        transport_type:
          type: integer
          nullable: true
        vehicle_number:
          type: string
          maxLength: 50
        carrier_tax_id:
          type: string
          maxLength: 20
        dispatch_date:
          type: string
          format: date
          nullable: true
        dispatch_time:
          type: string
          pattern: ^[0-9]{2}:[0-9]{2}(:[0-9]{2}(\.[0-9]+)?)?$
          nullable: true
        loading_address:
          allOf:
          - $ref: '#/components/schemas/DocumentAddressRequest'
          nullable: true
        delivery_address:
          allOf:
          - $ref: '#/components/schemas/DocumentAddressRequest'
          nullable: true
        destination_warehouse_id:
          type: string
          format: uuid
          nullable: true
        driver_id:
          type: string
          format: uuid
          nullable: true
        is_recipient_non_obligated:
          type: boolean
    Side:
      enum:
      - receivable
      - payable
      type: string
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        device_name:
          type: string
          default: ''
          maxLength: 100
      required:
      - code
      - email
    SignInResult:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Profile'
      required:
      - token
      - user
    SourceColumn:
      type: object
      properties:
        index:
          type: integer
        header:
          type: string
        samples:
          type: array
          items:
            type: string
      required:
      - header
      - index
      - samples
    Statement:
      type: object
      properties:
        opening_cents:
          type: integer
        debit_cents:
          type: integer
        credit_cents:
          type: integer
        closing_cents:
          type: integer
        receivable:
          allOf:
          - $ref: '#/components/schemas/OpenTotals'
          description: What the contact owes today, whatever the period.
      required:
      - closing_cents
      - credit_cents
      - debit_cents
      - opening_cents
      - receivable
    StatementEmailRequest:
      type: object
      properties:
        date_from:
          type: string
          format: date
        date_to:
          type: string
          format: date
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        message:
          type: string
          default: ''
          maxLength: 2000
      required:
      - email
    StatementImport:
      type: object
      properties:
        import_id:
          type: string
          format: uuid
        created_count:
          type: integer
        duplicate_count:
          type: integer
        locked_count:
          type: integer
      required:
      - created_count
      - duplicate_count
      - import_id
      - locked_count
    StatementMovement:
      type: object
      properties:
        date:
          type: string
          format: date
        amount_cents:
          type: integer
        description:
          type: string
      required:
      - amount_cents
      - date
      - description
    StatementPreview:
      type: object
      properties:
        table:
          $ref: '#/components/schemas/TablePreview'
        layout:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/BankLayout'
          - $ref: '#/components/schemas/NullEnum'
        new_count:
          type: integer
        duplicate_count:
          type: integer
        locked_count:
          type: integer
        incoming_cents:
          type: integer
        outgoing_cents:
          type: integer
        balance_difference_cents:
          type: integer
          nullable: true
          description: The file's last balance less the account's balance on that
            date after the import.
        movements:
          type: array
          items:
            $ref: '#/components/schemas/StatementMovement'
          description: The newest of the new movements.
      required:
      - balance_difference_cents
      - duplicate_count
      - incoming_cents
      - layout
      - locked_count
      - movements
      - new_count
      - outgoing_cents
      - table
    StatementRow:
      type: object
      properties:
        entry:
          $ref: '#/components/schemas/LedgerEntry'
        balance_cents:
          type: integer
          description: The balance after the entry.
      required:
      - balance_cents
      - entry
    StatementUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        options:
          description: The table options, as JSON text.
      required:
      - file
    StockChanges:
      type: object
      properties:
        quantities:
          type: object
          additionalProperties:
            type: string
          description: Decimal strings by product ID.
        next_updated_since:
          type: string
          format: date-time
      required:
      - next_updated_since
      - quantities
    StockLevel:
      type: object
      properties:
        warehouse_id:
          type: string
          format: uuid
        warehouse_name:
          type: string
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
        transit_quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
      required:
      - quantity
      - transit_quantity
      - warehouse_id
      - warehouse_name
    StockMovement:
      type: object
      properties:
        id:
          type: integer
        product_id:
          type: string
          format: uuid
        product_name:
          type: string
        unit:
          $ref: '#/components/schemas/ProductUnit'
        unit_name:
          type: string
        warehouse_id:
          type: string
          format: uuid
        warehouse_name:
          type: string
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
        transit_quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
        running_total:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
          nullable: true
          description: The stock after this movement. Needs `product_id`.
        reason:
          $ref: '#/components/schemas/MovementReason'
        document_id:
          type: string
          format: uuid
          nullable: true
        document_label:
          type: string
        note:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - document_id
      - document_label
      - id
      - note
      - product_id
      - product_name
      - quantity
      - reason
      - running_total
      - transit_quantity
      - unit
      - unit_name
      - warehouse_id
      - warehouse_name
    StockOperationKind:
      enum:
      - receipt
      - issue
      - transfer
      - adjustment
      type: string
    StockOperationLineRequest:
      type: object
      properties:
        product_id:
          type: string
          format: uuid
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,3})?$
          description: The counted quantity in an adjustment.
      required:
      - product_id
      - quantity
    StockOperationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/StockOperationKind'
        warehouse_id:
          type: string
          format: uuid
        destination_warehouse_id:
          type: string
          format: uuid
          nullable: true
        note:
          type: string
          maxLength: 200
        lines:
          type: array
          items:
            $ref: '#/components/schemas/StockOperationLineRequest'
          maxItems: 1000
          minItems: 1
      required:
      - kind
      - lines
    StockReport:
      type: object
      properties:
        total_value_cents:
          type: integer
        product_count:
          type: integer
        without_cost_count:
          type: integer
        rows:
          type: array
          items:
            $ref: '#/components/schemas/StockValueRow'
        is_truncated:
          type: boolean
      required:
      - is_truncated
      - product_count
      - rows
      - total_value_cents
      - without_cost_count
    StockValueRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        name:
          type: string
        unit:
          $ref: '#/components/schemas/ProductUnit'
        unit_name:
          type: string
        quantity:
          type: string
          format: decimal
        cost_cents:
          type: integer
        value_cents:
          type: integer
      required:
      - code
      - cost_cents
      - id
      - name
      - quantity
      - unit
      - unit_name
      - value_cents
    SuggestedAllocation:
      type: object
      properties:
        entry:
          $ref: '#/components/schemas/LedgerEntry'
        amount_cents:
          type: integer
      required:
      - amount_cents
      - entry
    TableColumn:
      type: object
      properties:
        key:
          type: string
        title:
          type: string
        is_required:
          type: boolean
      required:
      - is_required
      - key
      - title
    TablePreview:
      type: object
      description: Serializes the result of `build_table_preview`.
      properties:
        columns:
          type: array
          items:
            $ref: '#/components/schemas/TableColumn'
        source_columns:
          type: array
          items:
            $ref: '#/components/schemas/SourceColumn'
        mapping:
          type: object
          additionalProperties:
            type: integer
        missing_column_keys:
          type: array
          items:
            type: string
        header_row_number:
          type: integer
        decimal_mark:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/DecimalMark'
          - $ref: '#/components/schemas/NullEnum'
        row_count:
          type: integer
        error_count:
          type: integer
        cell_errors:
          type: array
          items:
            $ref: '#/components/schemas/CellError'
          description: The first 100 errors.
      required:
      - cell_errors
      - columns
      - decimal_mark
      - error_count
      - header_row_number
      - mapping
      - missing_column_keys
      - row_count
      - source_columns
    TaxReport:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/TaxRow'
      required:
      - rows
    TaxRow:
      type: object
      properties:
        side:
          $ref: '#/components/schemas/DocumentSide'
        kind:
          $ref: '#/components/schemas/OtherTaxKind'
        code:
          type: integer
          nullable: true
        base_cents:
          type: integer
        amount_cents:
          type: integer
        document_count:
          type: integer
      required:
      - amount_cents
      - base_cents
      - code
      - document_count
      - kind
      - side
    TransitState:
      enum:
      - none
      - in_transit
      - delivered
      - returned
      type: string
    TransmissionCounts:
      type: object
      properties:
        pending_count:
          type: integer
        failed_count:
          type: integer
        next_attempt_at:
          type: string
          format: date-time
          nullable: true
      required:
      - failed_count
      - next_attempt_at
      - pending_count
    TransmissionOperation:
      enum:
      - submission
      - cancellation
      - transfer_start
      - delivery_outcome
      - delivery_return
      type: string
    TransmissionStatus:
      enum:
      - pending
      - needs_review
      - succeeded
      - failed
      type: string
    UnsettledTransmission:
      type: object
      properties:
        id:
          type: string
          format: uuid
        operation:
          $ref: '#/components/schemas/TransmissionOperation'
        status:
          $ref: '#/components/schemas/TransmissionStatus'
        attempt_count:
          type: integer
        next_attempt_at:
          type: string
          format: date-time
        error_code:
          type: string
        error_message:
          type: string
        document_id:
          type: string
          format: uuid
        document_label:
          type: string
        document_type:
          type: string
        issue_date:
          type: string
          format: date
        counterparty_name:
          type: string
      required:
      - attempt_count
      - counterparty_name
      - document_id
      - document_label
      - document_type
      - error_code
      - error_message
      - id
      - issue_date
      - next_attempt_at
      - operation
      - status
    VatPeriod:
      enum:
      - monthly
      - quarterly
      type: string
    VatRegime:
      enum:
      - normal
      - exempt
      type: string
    VatReport:
      type: object
      properties:
        output_rows:
          type: array
          items:
            $ref: '#/components/schemas/VatRow'
        exempt_rows:
          type: array
          items:
            $ref: '#/components/schemas/VatRow'
        input_rows:
          type: array
          items:
            $ref: '#/components/schemas/VatRow'
        special_input_rows:
          type: array
          items:
            $ref: '#/components/schemas/VatTreatmentRow'
        output_vat_cents:
          type: integer
        self_assessed_vat_cents:
          type: integer
        input_vat_cents:
          type: integer
        non_deductible_vat_cents:
          type: integer
        payable_cents:
          type: integer
        boxes:
          type: array
          items:
            $ref: '#/components/schemas/ReturnBox'
        unassigned_net_cents:
          type: integer
        late_document_count:
          type: integer
        late_vat_cents:
          type: integer
        untransmitted_document_count:
          type: integer
      required:
      - boxes
      - exempt_rows
      - input_rows
      - input_vat_cents
      - late_document_count
      - late_vat_cents
      - non_deductible_vat_cents
      - output_rows
      - output_vat_cents
      - payable_cents
      - self_assessed_vat_cents
      - special_input_rows
      - unassigned_net_cents
      - untransmitted_document_count
    VatRow:
      type: object
      properties:
        code:
          type: integer
        net_cents:
          type: integer
        vat_cents:
          type: integer
      required:
      - code
      - net_cents
      - vat_cents
    VatTreatment:
      enum:
      - standard
      - import
      - eu_goods
      - eu_services
      - other_reverse_charge
      type: string
    VatTreatmentRow:
      type: object
      properties:
        vat_treatment:
          $ref: '#/components/schemas/VatTreatment'
        net_cents:
          type: integer
        vat_cents:
          type: integer
      required:
      - net_cents
      - vat_cents
      - vat_treatment
    Warehouse:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        address:
          $ref: '#/components/schemas/Address'
        is_default:
          type: boolean
        is_archived:
          type: boolean
      required:
      - address
      - id
      - is_archived
      - is_default
      - name
    WarehouseCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        address:
          $ref: '#/components/schemas/AddressRequest'
        is_default:
          type: boolean
        is_archived:
          type: boolean
        id:
          type: string
          format: uuid
      required:
      - name
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
    memberBearer:
      type: http
      scheme: bearer
servers:
- url: /api/v1
