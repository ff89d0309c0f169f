openapi: 3.0.3
info:
  title: Tefteri API
  version: '1'
paths:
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
components:
  schemas:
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
          format: email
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
    Health:
      type: object
      properties:
        server_time:
          type: string
          format: date-time
      required:
      - server_time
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
    LogoRequest:
      type: object
      properties:
        logo:
          type: string
          format: binary
      required:
      - logo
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
      required:
      - address
      - name
      - tax_id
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
    PatchedProfileRequest:
      type: object
      properties:
        display_name:
          type: string
          maxLength: 100
    Plan:
      enum:
      - basic
      - enterprise
      type: string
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
    Role:
      enum:
      - admin
      - backoffice
      - cashier
      - driver
      - accountant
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
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
    memberBearer:
      type: http
      scheme: bearer
servers:
- url: /api/v1
