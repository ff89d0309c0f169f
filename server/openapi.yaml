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
    Plan:
      enum:
      - basic
      - enterprise
      type: string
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
